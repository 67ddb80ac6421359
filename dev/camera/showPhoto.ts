import { resetCanvas } from './resetCanvas';

const FRAME_WIDTH = 900;
const FRAME_HEIGHT = 1200;
/** The photo's short side and centre, chosen so that it fills the Scanner's viewfinder. */
const PHOTO_SIZE = 490;
const PHOTO_CENTER_Y = 525;
const EDGE_BLUR = 5;

/** Draws a still photo as a camera would see it: at the viewfinder, fading into a blurred copy. */
export async function showPhoto(
  frame: HTMLCanvasElement,
  photoUrl: string,
  signal: AbortSignal,
): Promise<void> {
  const photo = new Image();
  photo.src = photoUrl;
  await photo.decode();
  signal.throwIfAborted();

  const scale = PHOTO_SIZE / Math.min(photo.width, photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;
  const x = (FRAME_WIDTH - width) / 2;
  const y = PHOTO_CENTER_Y - height / 2;
  const inset = 2 * EDGE_BLUR;
  const context = resetCanvas(frame, FRAME_WIDTH, FRAME_HEIGHT);
  context.imageSmoothingQuality = 'medium';

  context.filter = `blur(${EDGE_BLUR}px)`;
  context.fillRect(x + inset, y + inset, width - 2 * inset, height - 2 * inset);
  context.filter = 'none';
  context.globalCompositeOperation = 'source-in';
  context.drawImage(photo, x, y, width, height);

  context.filter = 'blur(60px) brightness(0.5)';
  context.globalCompositeOperation = 'destination-over';
  context.drawImage(photo, 0, 0, FRAME_WIDTH, FRAME_HEIGHT);
}
