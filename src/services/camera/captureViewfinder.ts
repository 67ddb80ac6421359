import { fromByteArray } from 'base64-js';
import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput } from 'react-native-vision-camera';
import { MODEL_INPUT_SIZE } from '../../domain/recognition/RgbImage';
import { toRgbImage } from '../../domain/recognition/toRgbImage';
import { calculateCropRect } from './calculateCropRect';
import type { CapturedPhoto, Viewfinder } from './Camera';

const MAX_PREVIEW_SIZE = 896;
const PREVIEW_JPEG_QUALITY = 85;

async function encodeDataUri(image: Image): Promise<string> {
  const { buffer } = await image.toEncodedImageDataAsync(
    'jpg',
    PREVIEW_JPEG_QUALITY,
  );
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(buffer))}`;
}

/** Captures the square inside `viewfinder` in memory, and frees every native image that it makes. */
export async function captureViewfinder(
  photoOutput: CameraPhotoOutput,
  viewfinder: Viewfinder,
  viewRotationDegrees: number,
): Promise<CapturedPhoto> {
  // Freed only at the end: on Android, an operation that changes nothing shares its source's bitmap.
  const resources: { dispose(): void }[] = [];

  function trackResource<Resource extends { dispose(): void }>(
    resource: Resource,
  ): Resource {
    resources.push(resource);
    return resource;
  }

  function disposeResources(): void {
    resources.forEach(resource => resource.dispose());
  }

  // Android's bilinear filter skips pixels below half size, so larger reductions go in steps.
  async function scaleImage(image: Image, scale: number): Promise<Image> {
    const width = Math.round(image.width * scale);
    const height = Math.round(image.height * scale);
    let scaledImage = image;
    do {
      scaledImage = trackResource(
        await scaledImage.resizeAsync(
          Math.max(width, Math.ceil(scaledImage.width / 2)),
          Math.max(height, Math.ceil(scaledImage.height / 2)),
        ),
      );
    } while (scaledImage.width > width || scaledImage.height > height);
    return scaledImage;
  }

  // On iOS, orientation is a flag that resizing applies and cropping ignores, so resize even at scale 1.
  async function cropImage(image: Image): Promise<Image> {
    const fullRect = calculateCropRect(viewfinder, image, viewRotationDegrees);
    const uprightImage = await scaleImage(
      image,
      Math.min(1, MAX_PREVIEW_SIZE / fullRect.size),
    );
    const { x, y, size } = calculateCropRect(
      viewfinder,
      uprightImage,
      viewRotationDegrees,
    );
    return trackResource(
      await uprightImage.cropAsync(x, y, x + size, y + size),
    );
  }

  try {
    const photo = trackResource(
      await photoOutput.capturePhoto(
        { flashMode: 'off', enableShutterSound: false },
        {},
      ),
    );
    const square = await cropImage(trackResource(await photo.toImageAsync()));
    const modelImage = await scaleImage(
      square,
      MODEL_INPUT_SIZE / square.width,
    );
    return {
      image: toRgbImage(await modelImage.toRawPixelDataAsync()),
      previewUriPromise: encodeDataUri(square).finally(disposeResources),
    };
  } catch (error) {
    disposeResources();
    throw error;
  }
}
