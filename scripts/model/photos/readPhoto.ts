import sharp from 'sharp';
import {
  MODEL_INPUT_SIZE,
  type RgbImage,
} from '../../../src/domain/recognition/RgbImage';
import { toRgbImage } from '../../../src/domain/recognition/toRgbImage';

/** Decodes the upright centre square of a photo at the model's input size. */
export async function readPhoto(filePath: string): Promise<RgbImage> {
  const { data, info } = await sharp(filePath)
    .autoOrient()
    .resize(MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, { fit: 'cover' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return toRgbImage({
    width: info.width,
    height: info.height,
    buffer: new Uint8Array(data).buffer,
    pixelFormat: 'RGBA',
  });
}
