import type { Page } from '@playwright/test';
import type { ChallengeAnswer } from '../../../src/domain/challenge/ChallengeAttempt';
import type { PageContext } from './ScreenState';

export async function openChallenge({ page, t }: PageContext): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.challenge') }).click();
  await page.getByRole('slider').waitFor();
}

/** `leftFraction` is measured from the slider's left edge in both layout directions. */
export async function tapSlider(
  page: Page,
  leftFraction: number,
): Promise<void> {
  const slider = page.getByRole('slider');
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * leftFraction, y: height / 2 } });
}

export async function answerChallenge(
  { page, t }: PageContext,
  answer: ChallengeAnswer,
): Promise<void> {
  await page
    .getByRole('button', { name: t(`challenge.answer.${answer}`), exact: true })
    .click();
  await page
    .getByRole('button', { name: t('common.done'), exact: true })
    .waitFor();
}

export async function closeReveal({ page, t }: PageContext): Promise<void> {
  await page
    .getByRole('button', { name: t('common.done'), exact: true })
    .click();
  await page.getByRole('timer').waitFor();
}
