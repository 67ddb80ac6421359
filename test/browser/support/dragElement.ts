import type { Locator } from '@playwright/test';

export async function getCenter(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags from the centre of `element`. */
export async function dragElement(
  element: Locator,
  offsetX: number,
  offsetY = 0,
) {
  const { mouse } = element.page();
  const { x, y } = await getCenter(element);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + offsetX, y + offsetY, { steps: 12 });
  await mouse.up();
}
