/** Clears `canvas`, sets its size in pixels and returns its drawing context. */
export function resetCanvas(
  canvas: HTMLCanvasElement,
  width: number,
  height: number,
): CanvasRenderingContext2D {
  canvas.width = width;
  canvas.height = height;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error('canvas has no 2d context');
  }
  return context;
}
