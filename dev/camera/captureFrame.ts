import { MODEL_INPUT_SIZE } from '../../src/domain/recognition/RgbImage';
import { toRgbImage } from '../../src/domain/recognition/toRgbImage';
import { calculateCropRect } from '../../src/services/camera/calculateCropRect';
import type {
  CapturedPhoto,
  Viewfinder,
} from '../../src/services/camera/Camera';
import { resetCanvas } from './resetCanvas';

/** Returns the square of `frame` that lies inside `viewfinder`. */
export function captureFrame(
  frame: HTMLCanvasElement,
  viewfinder: Viewfinder,
): CapturedPhoto {
  const { x, y, size } = calculateCropRect(viewfinder, frame);

  function drawSquare(outputSize: number): CanvasRenderingContext2D {
    const canvas = document.createElement('canvas');
    const context = resetCanvas(canvas, outputSize, outputSize);
    context.drawImage(frame, x, y, size, size, 0, 0, outputSize, outputSize);
    return context;
  }

  async function encodeSquare(): Promise<string> {
    const { canvas } = drawSquare(size);
    // The caller gets the pixels first, as on a phone.
    await new Promise(resolve => setTimeout(resolve));
    return canvas.toDataURL('image/jpeg');
  }

  const { width, height, data } = drawSquare(MODEL_INPUT_SIZE).getImageData(
    0,
    0,
    MODEL_INPUT_SIZE,
    MODEL_INPUT_SIZE,
  );
  return {
    image: toRgbImage({
      width,
      height,
      buffer: data.buffer,
      pixelFormat: 'RGBA',
    }),
    previewUriPromise: encodeSquare(),
  };
}
