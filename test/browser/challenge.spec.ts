import { expect, type Page } from '@playwright/test';
import type { Language } from '../../src/domain/Language';
import { createI18n } from '../../src/i18n/createI18n';
import {
  answerChallenge,
  openChallenge,
  tapSlider,
} from './support/challengeSteps';
import { dragElement, getCenter } from './support/dragElement';
import { openPreview } from './support/openPreview';
import { sharedPageTest, test } from './support/test';

/** The distance between two stops on the default phone. */
const STOP_PIXELS = 29.4;

async function openQuestion(page: Page, language: Language = 'en') {
  const context = { page, t: createI18n(language).t };
  await openPreview(page, { language });
  await openChallenge(context);
  return {
    context,
    slider: page.getByRole('slider'),
    thumb: page.getByTestId('slider-thumb'),
  };
}

// The slider starts at index 4 of 10.
const DIRECTIONS = [
  { language: 'en', indexAfterDrag: '1', leftmostIndex: '0' },
  { language: 'ar', indexAfterDrag: '7', leftmostIndex: '10' },
] as const;

for (const { language, indexAfterDrag, leftmostIndex } of DIRECTIONS) {
  sharedPageTest(
    `challenge: the thumb follows a drag to the left and snaps to a stop in ${language}`,
    async ({ page }) => {
      const { slider, thumb } = await openQuestion(page, language);
      const start = await getCenter(thumb);

      await dragElement(thumb, -3.3 * STOP_PIXELS);

      await expect(slider).toHaveAttribute('aria-valuenow', indexAfterDrag);
      await expect
        .poll(async () => (await getCenter(thumb)).x)
        .toBeCloseTo(start.x - 3 * STOP_PIXELS, 0);
    },
  );

  sharedPageTest(
    `challenge: a tap on the left end selects index ${leftmostIndex} in ${language}`,
    async ({ page }) => {
      const { slider } = await openQuestion(page, language);

      await tapSlider(page, 0.02);

      await expect(slider).toHaveAttribute('aria-valuenow', leftmostIndex);
    },
  );
}

sharedPageTest(
  'challenge: a drag plays one haptic for each stop',
  async ({ page }) => {
    const { thumb } = await openQuestion(page);
    await page.evaluate(() => window.fakes.haptics.playedEffects.splice(0));

    await dragElement(thumb, 3 * STOP_PIXELS);

    await expect
      .poll(() => page.evaluate(() => window.fakes.haptics.playedEffects))
      .toEqual(['selection', 'selection', 'selection']);
  },
);

sharedPageTest(
  'challenge: a mostly vertical drag leaves the guess unchanged',
  async ({ page }) => {
    const { slider, thumb } = await openQuestion(page);

    await dragElement(thumb, STOP_PIXELS, -180);

    await expect(slider).toHaveAttribute('aria-valuenow', '4');
  },
);

// Jest's `act` merges the renders of a save, so only a browser can show an intermediate one.
sharedPageTest(
  'challenge: the done view never renders between the save and the reveal',
  async ({ page }) => {
    const { context } = await openQuestion(page);
    const addedTexts = await page.evaluateHandle(() => {
      const texts: (string | null)[] = [];
      new MutationObserver(records => {
        const nodes = records.flatMap(record => [...record.addedNodes]);
        texts.push(...nodes.map(node => node.textContent));
      }).observe(document.body, { childList: true, subtree: true });
      return texts;
    });

    await answerChallenge(context, 'more');

    const renderedText = (await addedTexts.jsonValue()).join();
    expect(renderedText).toContain("Right, it's more!");
    expect(renderedText).not.toContain('Next challenge in');
  },
);

test('challenge: the delayed badge card appears when motion is not reduced', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const { context } = await openQuestion(page);

  await answerChallenge(context, 'more');

  const badgeTitle = page.getByText('First step');
  await expect
    .poll(() =>
      badgeTitle.evaluate(element =>
        element.checkVisibility({ opacityProperty: true }),
      ),
    )
    .toBe(true);
});
