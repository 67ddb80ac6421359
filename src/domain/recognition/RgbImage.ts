export const MODEL_INPUT_SIZE = 224;

/** An upright image with three bytes per pixel (red, green, blue), row by row. */
export interface RgbImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}
