import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { MODEL_INPUT_SIZE } from '../../../src/domain/recognition/RgbImage';
import { getElement } from '../getElement';
import { BACKGROUND_LABEL } from '../modelLabels';
import { reportProgress } from '../reportProgress';
import type { LabelledPhoto } from './listPhotos';
import { readPhoto } from './readPhoto';

const CHANNEL_COUNT = 3;
/** A pixel is white when all of its channels reach this value. */
const WHITE_THRESHOLD = 243;
const MIN_WHITE_FRACTION = 0.25;
const ROTATION_DEGREES = [-30, -15, 0, 15, 30];
/** Photos are sorted by source, so a prime stride gives each label backgrounds from many sources. */
const BACKGROUND_STRIDE = 37;

async function hasWhiteBackground(filePath: string): Promise<boolean> {
  const { pixels } = await readPhoto(filePath);
  let whitePixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const darkestChannel = Math.min(
      getElement(pixels, offset),
      getElement(pixels, offset + 1),
      getElement(pixels, offset + 2),
    );
    whitePixelCount += darkestChannel >= WHITE_THRESHOLD ? 1 : 0;
  }
  return whitePixelCount > MIN_WHITE_FRACTION * MODEL_INPUT_SIZE ** 2;
}

/** Returns a mirrored and rotated PNG whose white pixels are transparent. */
async function createForeground(
  filePath: string,
  rotationDegrees: number,
): Promise<Buffer> {
  const rotatedImage = await sharp(filePath)
    .autoOrient()
    .flop()
    .rotate(rotationDegrees, { background: 'white' })
    .resize(MODEL_INPUT_SIZE, MODEL_INPUT_SIZE)
    .linear(1, 255 - WHITE_THRESHOLD)
    .png({ compressionLevel: 0 })
    .toBuffer();
  // unflatten matches pure white only, and within one pipeline it would run before linear.
  return sharp(rotatedImage)
    .unflatten()
    .png({ compressionLevel: 0 })
    .toBuffer();
}

/**
 * Composites each product photo with a white background over a background photo, because users
 * scan products in rooms and shops. Returns the new photos, which it writes to `outputDirectory`.
 */
export async function createCompositePhotos(
  photos: LabelledPhoto[],
  outputDirectory: string,
): Promise<LabelledPhoto[]> {
  const backgrounds = photos.filter(({ label }) => label === BACKGROUND_LABEL);
  if (backgrounds.length === 0) {
    throw new Error(`photos must include the label ${BACKGROUND_LABEL}`);
  }
  mkdirSync(outputDirectory, { recursive: true });

  const compositePhotos: LabelledPhoto[] = [];
  for (const [index, { filePath, label }] of photos.entries()) {
    if (label !== BACKGROUND_LABEL && (await hasWhiteBackground(filePath))) {
      const foreground = await createForeground(
        filePath,
        getElement(ROTATION_DEGREES, index % ROTATION_DEGREES.length),
      );
      const backgroundIndex = (index * BACKGROUND_STRIDE) % backgrounds.length;
      const outputPath = path.join(outputDirectory, `${label}_${index}.png`);
      await sharp(getElement(backgrounds, backgroundIndex).filePath)
        .resize(MODEL_INPUT_SIZE, MODEL_INPUT_SIZE)
        .composite([{ input: foreground }])
        .png({ compressionLevel: 0 })
        .toFile(outputPath);
      compositePhotos.push({ filePath: outputPath, label });
    }
    reportProgress('Compositing photos', index + 1, photos.length);
  }
  return compositePhotos;
}
