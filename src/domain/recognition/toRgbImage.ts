import type { RgbImage } from './RgbImage';

interface RawImage {
  width: number;
  height: number;
  buffer: ArrayBufferLike;
  /** One letter for each byte of a pixel, in memory order, such as `BGRA`. */
  pixelFormat: string;
}

/** Reorders the channels of a decoded image to RGB and drops any other channel. */
export function toRgbImage(rawImage: RawImage): RgbImage {
  const { width, height, buffer, pixelFormat } = rawImage;
  const redOffset = pixelFormat.indexOf('R');
  const greenOffset = pixelFormat.indexOf('G');
  const blueOffset = pixelFormat.indexOf('B');
  if (redOffset < 0 || greenOffset < 0 || blueOffset < 0) {
    throw new Error(`pixelFormat must contain R, G and B, got ${pixelFormat}`);
  }
  const pixelCount = width * height;
  const bytesPerPixel = pixelFormat.length;
  if (buffer.byteLength !== pixelCount * bytesPerPixel) {
    throw new RangeError(
      `buffer must have ${pixelCount * bytesPerPixel} bytes, got ${buffer.byteLength}`,
    );
  }

  const source = new Uint8Array(buffer);
  const pixels = new Uint8Array(pixelCount * 3);
  for (let index = 0; index < pixelCount; index++) {
    const sourceOffset = index * bytesPerPixel;
    pixels[index * 3] = source[sourceOffset + redOffset] ?? 0;
    pixels[index * 3 + 1] = source[sourceOffset + greenOffset] ?? 0;
    pixels[index * 3 + 2] = source[sourceOffset + blueOffset] ?? 0;
  }
  return { width, height, pixels };
}
