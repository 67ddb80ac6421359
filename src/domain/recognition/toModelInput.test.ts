import { toModelInput } from './toModelInput';

describe('toModelInput', () => {
  it('scales bytes to the range 0 to 1', () => {
    const pixels = new Uint8Array(224 * 224 * 3);
    pixels.set([0, 51, 255]);

    const input = toModelInput({ width: 224, height: 224, pixels });

    expect(input.slice(0, 3)).toEqual(Float32Array.of(0, 0.2, 1));
  });

  it('rejects an image with the right pixel count but another shape', () => {
    const pixels = new Uint8Array(224 * 224 * 3);

    expect(() => toModelInput({ width: 448, height: 112, pixels })).toThrow(
      'image must be 224x224, got 448x112',
    );
  });
});
