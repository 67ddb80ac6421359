import { expect } from '@playwright/test';
import { clickButton } from './support/clickButton';
import { convertPrice } from './support/convertPrice';
import { openPreview } from './support/openPreview';
import { test } from './support/test';

for (const width of [320, 390] as const) {
  test(`decision: a skip scrolls "Add to goal" into view at ${width} px`, async ({
    page,
  }) => {
    await openPreview(
      page,
      { fixture: 'active' },
      { language: 'en', theme: 'light', width },
    );
    await convertPrice(page, '150');

    await clickButton(page, 'Skip it');

    await expect(
      page.getByRole('button', { name: 'Add to goal' }),
    ).toBeInViewport({ ratio: 1 });
  });
}
