import { v4 as createUuid } from 'uuid';
import type { Calculation } from '../domain/calculation/Calculation';
import { sortNewestFirst } from '../domain/calculation/sortNewestFirst';
import { calculateHourlyRate } from '../domain/profile/calculateHourlyRate';
import { createProfileSnapshot } from '../domain/profile/createProfileSnapshot';
import type { ConvertedMoney } from '../domain/rates/convertMoney';
import { calculateWorkMinutes } from '../domain/workTime/calculateWorkMinutes';
import type { AppData } from '../storage/AppData';
import { requireProfile } from './AppState';
import { selectNextPhrase } from './selectNextPhrase';

export type CalculationInput = Pick<
  Calculation,
  'source' | 'price' | 'currency'
> &
  Partial<
    Pick<
      Calculation,
      'category' | 'catalogItemId' | 'challengeId' | 'recurrence'
    >
  >;

interface PreparedCalculation {
  calculation: Calculation;
  /** The changes that add `calculation` to the history. */
  changes: Pick<AppData, 'calculations' | 'progress'>;
}

/** Builds a history entry without saving it. `convertedPrice` is in the profile currency. */
export function prepareCalculation(
  data: AppData,
  input: CalculationInput,
  convertedPrice: ConvertedMoney,
  now: Date,
): PreparedCalculation {
  const profile = requireProfile(data);
  const minutes = calculateWorkMinutes(
    convertedPrice.amount,
    calculateHourlyRate(profile),
  );
  const { phraseId, progress } = selectNextPhrase(minutes, data.progress);
  const calculation: Calculation = {
    ...input,
    id: createUuid(),
    priceInProfileCurrency: convertedPrice.amount,
    rateDate: convertedPrice.rateDate,
    minutes,
    phraseId,
    profileSnapshot: createProfileSnapshot(profile),
    recurrence: input.recurrence ?? 'once',
    decision: 'undecided',
    createdAt: now.toISOString(),
  };
  const calculations = sortNewestFirst([calculation, ...data.calculations]);
  return { calculation, changes: { calculations, progress } };
}
