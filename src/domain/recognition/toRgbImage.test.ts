import { toRgbImage } from './toRgbImage';

function convertTwoPixels(pixelFormat: string, bytes: number[]) {
  const { buffer } = Uint8Array.from(bytes);
  return toRgbImage({ width: 2, height: 1, buffer, pixelFormat });
}

describe('toRgbImage', () => {
  it.each([
    ['RGBA', [1, 2, 3, 255, 4, 5, 6, 255]],
    ['BGRA', [3, 2, 1, 255, 6, 5, 4, 255]],
    ['ARGB', [255, 1, 2, 3, 255, 4, 5, 6]],
    ['XBGR', [0, 3, 2, 1, 0, 6, 5, 4]],
    ['BGR', [3, 2, 1, 6, 5, 4]],
  ])('converts %s to RGB', (pixelFormat, bytes) => {
    expect(convertTwoPixels(pixelFormat, bytes)).toEqual({
      width: 2,
      height: 1,
      pixels: Uint8Array.of(1, 2, 3, 4, 5, 6),
    });
  });

  it('rejects an unknown pixel format', () => {
    expect(() => convertTwoPixels('unknown', [])).toThrow(
      'pixelFormat must contain R, G and B, got unknown',
    );
  });

  it('rejects a buffer with row padding', () => {
    expect(() => convertTwoPixels('RGB', [1, 2, 3, 4, 5, 6, 0, 0])).toThrow(
      'buffer must have 6 bytes, got 8',
    );
  });
});
