import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import {
  formatVariant,
  PHONES,
  type Variant,
} from '../../test/browser/support/Variant';

export interface Screenshot {
  filePath: string;
  stateName: string;
  variant: Variant;
}

const SCREENSHOTS_PER_SHEET = 5;
const GAP_PIXELS = 20;
const LABEL_HEIGHT_PIXELS = 50;

function createLabel({ stateName, variant }: Screenshot): Buffer {
  return Buffer.from(
    `<svg width="${variant.width}" height="${LABEL_HEIGHT_PIXELS}" font-family="sans-serif" font-size="14" text-anchor="middle">
      <text x="50%" y="22" fill="#0E1B22">${stateName}</text>
      <text x="50%" y="40" fill="#4A5965">${formatVariant(variant)}</text>
    </svg>`,
  );
}

async function writeContactSheet(
  screenshots: Screenshot[],
  sheetPath: string,
): Promise<void> {
  const overlays: OverlayOptions[] = [];
  let left = GAP_PIXELS;
  for (const screenshot of screenshots) {
    const { width } = screenshot.variant;
    const image = await sharp(screenshot.filePath).resize({ width }).toBuffer();
    overlays.push(
      { input: createLabel(screenshot), left, top: 0 },
      { input: image, left, top: LABEL_HEIGHT_PIXELS },
    );
    left += width + GAP_PIXELS;
  }

  const phoneHeight = Math.max(
    ...screenshots.map(({ variant }) => PHONES[variant.width].height),
  );
  const height = LABEL_HEIGHT_PIXELS + phoneHeight + GAP_PIXELS;
  await sharp({
    create: { width: left, height, channels: 3, background: '#C9D5D7' },
  })
    .composite(overlays)
    .toFile(sheetPath);
}

/** Replaces the contact sheets in `outputDirectory`, and returns their paths. */
export async function writeContactSheets(
  screenshots: Screenshot[],
  outputDirectory: string,
): Promise<string[]> {
  for (const fileName of await readdir(outputDirectory)) {
    if (/^sheet-\d+\.png$/.test(fileName)) {
      await rm(path.join(outputDirectory, fileName));
    }
  }

  const sheetPaths: string[] = [];
  for (
    let index = 0;
    index < screenshots.length;
    index += SCREENSHOTS_PER_SHEET
  ) {
    const sheetPath = path.join(
      outputDirectory,
      `sheet-${sheetPaths.length + 1}.png`,
    );
    await writeContactSheet(
      screenshots.slice(index, index + SCREENSHOTS_PER_SHEET),
      sheetPath,
    );
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
