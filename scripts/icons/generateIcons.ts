import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import {
  CANVAS_SIZE,
  COLOR_MARK,
  createSvgDocument,
  drawBackground,
  MONOCHROME_MARK,
  scaleArtwork,
} from './iconArtwork';

interface IconFile {
  path: string;
  pixelSize: number;
  artwork: string;
  /** The App Store rejects an icon with an alpha channel. */
  isOpaque?: boolean;
}

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Hourtag/Images.xcassets';
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

// A launcher shows the central 72 dp of a 108 dp layer, through a mask as small as a circle.
const CIRCLE_MARK_SCALE = 0.92;
const ADAPTIVE_MARK_SCALE = (72 / 108) * CIRCLE_MARK_SCALE;
const SPLASH_LOGO_POINTS = 120;
const ANDROID_SPLASH_CANVAS_DP = 288;

const SQUARE_ICON = drawBackground(0) + COLOR_MARK;
const ROUNDED_ICON = drawBackground(CANVAS_SIZE * 0.225) + COLOR_MARK;
const CIRCULAR_ICON =
  drawBackground(CANVAS_SIZE / 2) + scaleArtwork(COLOR_MARK, CIRCLE_MARK_SCALE);

function listAndroidFiles(density: string, scale: number): IconFile[] {
  const mipmapPrefix = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher`;
  const adaptiveLayers = {
    background: drawBackground(0),
    foreground: scaleArtwork(COLOR_MARK, ADAPTIVE_MARK_SCALE),
    monochrome: scaleArtwork(MONOCHROME_MARK, ADAPTIVE_MARK_SCALE),
  };
  return [
    {
      path: `${mipmapPrefix}.png`,
      pixelSize: 48 * scale,
      artwork: CIRCULAR_ICON,
    },
    ...Object.entries(adaptiveLayers).map(([layerName, artwork]) => ({
      path: `${mipmapPrefix}_${layerName}.png`,
      pixelSize: 108 * scale,
      artwork,
    })),
    {
      path: `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/bootsplash_logo.png`,
      pixelSize: ANDROID_SPLASH_CANVAS_DP * scale,
      artwork: scaleArtwork(
        ROUNDED_ICON,
        SPLASH_LOGO_POINTS / ANDROID_SPLASH_CANVAS_DP,
      ),
    },
  ];
}

// Xcode derives every smaller app icon from the 1024 px files.
function listIosFiles(): IconFile[] {
  const iconPrefix = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon`;
  return [
    {
      path: `${iconPrefix}.png`,
      pixelSize: 1024,
      artwork: SQUARE_ICON,
      isOpaque: true,
    },
    { path: `${iconPrefix}-dark.png`, pixelSize: 1024, artwork: COLOR_MARK },
    {
      path: `${iconPrefix}-tinted.png`,
      pixelSize: 1024,
      artwork: MONOCHROME_MARK,
      isOpaque: true,
    },
    ...[2, 3].map(scale => ({
      path: `${IOS_ASSET_DIRECTORY}/BootSplashLogo.imageset/logo@${scale}x.png`,
      pixelSize: SPLASH_LOGO_POINTS * scale,
      artwork: ROUNDED_ICON,
    })),
  ];
}

async function writeIconFile({
  path,
  pixelSize,
  artwork,
  isOpaque = false,
}: IconFile) {
  await mkdir(dirname(path), { recursive: true });
  await sharp(Buffer.from(createSvgDocument(artwork)))
    .resize(pixelSize)
    .flatten(isOpaque)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(path);
}

async function generateIcons() {
  const iconFiles = [
    { path: 'assets/brand/icon.png', pixelSize: 256, artwork: ROUNDED_ICON },
    {
      path: 'assets/brand/play-store-icon.png',
      pixelSize: 512,
      artwork: SQUARE_ICON,
    },
    ...Object.entries(ANDROID_DENSITY_SCALES).flatMap(([density, scale]) =>
      listAndroidFiles(density, scale),
    ),
    ...listIosFiles(),
  ];
  await Promise.all(iconFiles.map(writeIconFile));
  console.log(`Wrote ${iconFiles.length} images`);
}

generateIcons();
