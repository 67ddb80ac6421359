import { encodeFloat16 } from './encodeFloat16';

describe('encodeFloat16', () => {
  it.each([
    [0, 0x0000],
    [1, 0x3c00],
    [-2, 0xc000],
    [1 / 3, 0x3555],
    [1.9999, 0x4000],
    [65504, 0x7bff],
    [2 ** -14, 0x0400],
    [2 ** -24, 0x0001],
  ])('encodes %d as %d', (value, expected) => {
    expect(encodeFloat16(value)).toBe(expected);
  });

  it.each([NaN, 70000])('rejects %d', value => {
    expect(() => encodeFloat16(value)).toThrow('float16 range');
  });
});
