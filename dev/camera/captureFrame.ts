import { MODEL_INPUT_SIZE } from '../../src/domain/recognition/RgbImage';
import { toRgbImage } from '../../src/domain/recognition/toRgbImage';
import { calculateCropRect } from '../../src/services/camera/calculateCropRect';
import type {
  CapturedPhoto,
  Viewfinder,
} from '../../src/services/camera/Camera';
import { resetCanvas } from './resetCanvas';

function createSquare(size: number): CanvasRenderingContext2D {
  return resetCanvas(document.createElement('canvas'), size, size);
}

/** Encodes in a later task, so that the caller gets the pixels first, as on a phone. */
async function encodeDataUri(canvas: HTMLCanvasElement): Promise<string> {
  await new Promise(resolve => setTimeout(resolve));
  return canvas.toDataURL('image/jpeg');
}

/** Returns the square of `frame` that lies inside `viewfinder`. */
export function captureFrame(
  frame: HTMLCanvasElement,
  viewfinder: Viewfinder,
): CapturedPhoto {
  const { x, y, size } = calculateCropRect(viewfinder, frame);
  const square = createSquare(size);
  square.drawImage(frame, -x, -y);

  const modelSquare = createSquare(MODEL_INPUT_SIZE);
  const { width, height } = modelSquare.canvas;
  modelSquare.drawImage(square.canvas, 0, 0, width, height);
  const { buffer } = modelSquare.getImageData(0, 0, width, height).data;

  return {
    image: toRgbImage({ width, height, buffer, pixelFormat: 'RGBA' }),
    previewUriPromise: encodeDataUri(square.canvas),
  };
}
