import { expect } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';
import { listScreenStates } from './support/listScreenStates';
import { openScreenState } from './support/openScreenState';
import { sharedPageTest as test } from './support/test';

/** The longest words and the tallest lines. */
const LANGUAGES = ['de', 'ar'] as const;

const LABEL_KEYS_BY_STATE = {
  'challenge-question-longest-name': 'challenge.answer.more',
  'challenge-reveal-incorrect': 'common.done',
  'result-name-form': 'common.save',
  'settings-currency-amounts': 'common.save',
} as const;

/** Runs in the page. It fails for an element that is scrolled away or behind the tab bar. */
function isBottomEdgeExposed(element: Element): boolean {
  const { x, width, bottom } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, bottom - 1));
}

for (const [stateName, labelKey] of Object.entries(LABEL_KEYS_BY_STATE)) {
  for (const language of LANGUAGES) {
    test(`${stateName} shows its main action without scrolling in ${language}`, async ({
      page,
    }) => {
      const { t } = createI18n(language);
      const state = listScreenStates().find(({ name }) => name === stateName)!;

      await openScreenState(page, state, {
        language,
        theme: 'light',
        width: 320,
      });

      const button = page.getByRole('button', {
        name: t(labelKey),
        exact: true,
      });
      await expect.poll(() => button.evaluate(isBottomEdgeExposed)).toBe(true);
    });
  }
}
