import { convertPrice } from '../support/convertPrice';
import { openTab } from '../support/openTab';
import type { ScreenState, StepContext } from '../support/ScreenState';

interface StatsSteps {
  /** Converted on Home first. */
  price?: string;
  scrollDistance?: number;
}

function createSteps({ price, scrollDistance }: StatsSteps = {}) {
  return async (context: StepContext) => {
    const { page, t } = context;
    if (price) {
      await convertPrice(page, price);
      await page
        .getByRole('button', { name: t('common.back'), exact: true })
        .click();
    }
    await openTab(context, 'stats');
    if (scrollDistance) {
      await page.mouse.move(160, 250);
      await page.mouse.wheel(0, scrollDistance);
    }
  };
}

const PREMIUM = { fixture: 'premium' } as const;
const NEW_SUBSCRIBER = { fixture: 'newSubscriber' } as const;

export const STATES: ScreenState[] = [
  { name: 'empty', runSteps: createSteps() },
  { name: 'free', parameters: { fixture: 'active' }, runSteps: createSteps() },
  {
    name: 'free-scrolled',
    parameters: { fixture: 'active' },
    runSteps: createSteps({ scrollDistance: 300 }),
  },
  { name: 'premium', parameters: PREMIUM, runSteps: createSteps() },
  {
    name: 'premium-categories',
    parameters: PREMIUM,
    runSteps: createSteps({ scrollDistance: 600 }),
  },
  {
    name: 'premium-average',
    parameters: PREMIUM,
    runSteps: createSteps({ scrollDistance: 1050 }),
  },
  {
    name: 'one-entry',
    parameters: NEW_SUBSCRIBER,
    runSteps: createSteps({ price: '150' }),
  },
  {
    name: 'one-entry-scrolled',
    parameters: NEW_SUBSCRIBER,
    runSteps: createSteps({ price: '150', scrollDistance: 560 }),
  },
  {
    name: 'outlier',
    parameters: PREMIUM,
    runSteps: createSteps({ price: '208000' }),
  },
  {
    name: 'outlier-scrolled',
    parameters: PREMIUM,
    runSteps: createSteps({ price: '208000', scrollDistance: 720 }),
  },
  {
    name: 'extreme',
    parameters: { fixture: 'extreme' },
    runSteps: createSteps(),
  },
  {
    name: 'extreme-scrolled',
    parameters: { fixture: 'extreme' },
    runSteps: createSteps({ scrollDistance: 800 }),
  },
  {
    name: 'nothing-spent',
    parameters: NEW_SUBSCRIBER,
    async runSteps(context) {
      const { page, t } = context;
      await convertPrice(page, '150');
      await page.getByRole('button', { name: t('decision.skip') }).click();
      await page
        .getByRole('button', { name: t('common.back'), exact: true })
        .click();
      await openTab(context, 'stats');
    },
  },
];
