import type { Viewfinder } from './Camera';

/** A square of whole photo pixels. */
interface CropRect {
  x: number;
  y: number;
  size: number;
}

function clampToInteger(value: number, min: number, max: number): number {
  return Math.min(Math.max(Math.round(value), min), max);
}

/**
 * Returns the part of a photo that lies inside the viewfinder of a view that the photo covers.
 * `viewRotationDegrees` is how far the view is turned clockwise from the photo: a multiple of 90.
 */
export function calculateCropRect(
  viewfinder: Viewfinder,
  photo: { width: number; height: number },
  viewRotationDegrees = 0,
): CropRect {
  const { viewWidth, viewHeight } = viewfinder;
  if (!(viewWidth > 0 && viewHeight > 0 && viewfinder.size > 0)) {
    throw new RangeError(
      `viewfinder must have positive dimensions, got ${JSON.stringify(viewfinder)}`,
    );
  }
  const { width, height } = photo;
  const pixelsPerPoint =
    viewRotationDegrees % 180 === 0
      ? Math.min(width / viewWidth, height / viewHeight)
      : Math.min(width / viewHeight, height / viewWidth);

  // The view and the photo share their centre, so only the offset from it rotates.
  const offsetX = viewfinder.x + (viewfinder.size - viewWidth) / 2;
  const offsetY = viewfinder.y + (viewfinder.size - viewHeight) / 2;
  const radians = (viewRotationDegrees * Math.PI) / 180;
  const rotatedX = offsetX * Math.cos(radians) - offsetY * Math.sin(radians);
  const rotatedY = offsetX * Math.sin(radians) + offsetY * Math.cos(radians);

  const maxSize = Math.min(width, height);
  const size = clampToInteger(viewfinder.size * pixelsPerPoint, 1, maxSize);
  const maxX = width - size;
  const maxY = height - size;
  return {
    x: clampToInteger(maxX / 2 + rotatedX * pixelsPerPoint, 0, maxX),
    y: clampToInteger(maxY / 2 + rotatedY * pixelsPerPoint, 0, maxY),
    size,
  };
}
