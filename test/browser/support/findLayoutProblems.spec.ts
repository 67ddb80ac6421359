import { expect, test } from '@playwright/test';
import { findLayoutProblems } from './findLayoutProblems';

const TEXT = 'Monthly take-home pay';

const CASES = [
  {
    name: 'reports text with an ellipsis',
    markup: `<p style="width: 50px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">${TEXT}</p>`,
    expected: [`truncated: ${TEXT}`],
  },
  {
    name: 'reports text beyond its line limit',
    markup: `<p style="width: 80px; overflow: clip; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2">${TEXT}</p>`,
    expected: [`truncated: ${TEXT}`],
  },
  {
    name: 'reports text that its container cuts at the side',
    markup: `<div style="width: 50px; overflow: hidden"><p style="width: 200px">${TEXT}</p></div>`,
    expected: [`clipped: ${TEXT}`],
  },
  {
    name: 'reports text that its container cuts at the bottom',
    markup: `<div style="height: 8px; overflow: hidden"><div>${TEXT}</div></div>`,
    expected: [`clipped: ${TEXT}`],
  },
  {
    name: 'reports content wider than the window',
    markup: '<div style="width: 2000px; height: 10px"></div>',
    expected: ['pageOverflow: scrollWidth=2000'],
  },
  {
    name: 'accepts text that scrolls into view',
    markup: `<div style="width: 50px; overflow: auto"><p style="width: 200px">${TEXT}</p></div>`,
    expected: [],
  },
];

for (const { name, markup, expected } of CASES) {
  test(name, async ({ page }) => {
    await page.setContent(`<!doctype html>${markup}`);

    expect(await findLayoutProblems(page)).toEqual(expected);
  });
}
