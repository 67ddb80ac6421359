import type { ChallengeAnswer } from '../../../src/domain/challenge/ChallengeAttempt';
import {
  answerChallenge,
  closeReveal,
  openChallenge,
  tapSlider,
} from '../support/challengeSteps';
import { clickButton } from '../support/clickButton';
import type { ScreenState, StepContext } from '../support/ScreenState';

const ACTIVE = { fixture: 'active' } as const;
const HIGHEST_PRICE = { fixture: 'extreme', time: '2027-03-11T09:41' } as const;
const LOWEST_PRICE = { time: '2027-01-12T09:41' };
const LONGEST_NAME = { fixture: 'cairo', time: '2027-05-26T09:41' } as const;

// On the default date the middle stop is 5 workdays, and the true time is 5.8.
const GUESS_FRACTION = 0.5;
const CORRECT_ANSWER = 'more';
const INCORRECT_ANSWER = 'less';

function createRevealSteps(answer: ChallengeAnswer) {
  return async (context: StepContext) => {
    await openChallenge(context);
    await tapSlider(context.page, GUESS_FRACTION);
    await answerChallenge(context, answer);
  };
}

function createDoneSteps(answer: ChallengeAnswer) {
  return async (context: StepContext) => {
    await createRevealSteps(answer)(context);
    await closeReveal(context);
  };
}

export const STATES: ScreenState[] = [
  { name: 'question', parameters: ACTIVE, runSteps: openChallenge },
  {
    name: 'question-highest-price',
    parameters: HIGHEST_PRICE,
    runSteps: openChallenge,
  },
  {
    name: 'question-lowest-price',
    parameters: LOWEST_PRICE,
    runSteps: openChallenge,
  },
  {
    name: 'question-longest-name',
    parameters: LONGEST_NAME,
    runSteps: openChallenge,
  },
  {
    name: 'save-error',
    parameters: ACTIVE,
    async runSteps(context) {
      const { page, t } = context;
      await openChallenge(context);
      await page.evaluate(() => {
        window.fakes.storage.outcome = 'writeError';
      });
      await page
        .getByRole('button', { name: t('challenge.answer.more'), exact: true })
        .click();
      await page.getByText(t('common.saveFailed')).waitFor();
    },
  },
  {
    name: 'reveal-correct',
    parameters: ACTIVE,
    runSteps: createRevealSteps(CORRECT_ANSWER),
  },
  { name: 'reveal-incorrect', runSteps: createRevealSteps(INCORRECT_ANSWER) },
  {
    name: 'reveal-highest-price',
    parameters: HIGHEST_PRICE,
    runSteps: createRevealSteps('more'),
  },
  {
    name: 'done-correct',
    parameters: ACTIVE,
    runSteps: createDoneSteps(CORRECT_ANSWER),
  },
  { name: 'done-incorrect', runSteps: createDoneSteps(INCORRECT_ANSWER) },
  {
    name: 'done-longest-name',
    parameters: LONGEST_NAME,
    async runSteps(context) {
      await createDoneSteps('more')(context);
      await context.page.getByRole('timer').hover();
      await context.page.mouse.wheel(0, 1000);
    },
  },
  {
    name: 'share',
    parameters: ACTIVE,
    async runSteps(context) {
      const { page, t } = context;
      await createDoneSteps(CORRECT_ANSWER)(context);
      await clickButton(page, t('common.share'));
      await page.getByText(t('challenge.share.correct')).waitFor();
    },
  },
  {
    name: 'home-card-done',
    async runSteps(context) {
      const { page, t } = context;
      await createRevealSteps(CORRECT_ANSWER)(context);
      await page.getByRole('tab', { name: t('tabs.home') }).click();
      await page.getByText(t('challenge.card.done')).waitFor();
    },
  },
];
