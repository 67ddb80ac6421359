import type { Viewfinder } from '../../services/camera/Camera';
import { SPACING } from '../../ui/tokens';

const MAX_VIEWFINDER_SIZE = 420;

/** Centres the largest square that fits between the controls, whose heights are in `reservedHeight`. */
export function calculateViewfinder(
  view: { width: number; height: number },
  reservedHeight: { top: number; bottom: number },
): Viewfinder {
  const freeHeight = view.height - reservedHeight.top - reservedHeight.bottom;
  const size = Math.min(
    view.width - 2 * SPACING.xxl,
    freeHeight - 2 * SPACING.md,
    MAX_VIEWFINDER_SIZE,
  );
  return {
    x: (view.width - size) / 2,
    y: reservedHeight.top + (freeHeight - size) / 2,
    size,
    viewWidth: view.width,
    viewHeight: view.height,
  };
}
