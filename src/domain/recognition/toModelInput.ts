import { MODEL_INPUT_SIZE, type RgbImage } from './RgbImage';

/** Returns the model's input tensor: the pixels of `image`, scaled to the range 0 to 1. */
export function toModelInput(image: RgbImage): Float32Array<ArrayBuffer> {
  const { width, height, pixels } = image;
  if (width !== MODEL_INPUT_SIZE || height !== MODEL_INPUT_SIZE) {
    throw new RangeError(
      `image must be ${MODEL_INPUT_SIZE}x${MODEL_INPUT_SIZE}, got ${width}x${height}`,
    );
  }
  const input = new Float32Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    input[index] = (pixels[index] ?? 0) / 255;
  }
  return input;
}
