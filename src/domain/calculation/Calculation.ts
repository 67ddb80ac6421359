import type { Category } from '../Category';
import type { LocalDate, Timestamp } from '../dates/LocalDate';
import type { ProfileSnapshot } from '../profile/Profile';

export const CALCULATION_SOURCES = ['manual', 'scan', 'challenge'] as const;
export type CalculationSource = (typeof CALCULATION_SOURCES)[number];

export const DECISIONS = [
  'undecided',
  'purchased',
  'skipped',
  'deferred',
] as const;
export type Decision = (typeof DECISIONS)[number];

export const RECURRENCES = [
  'once',
  'daily',
  'weekly',
  'monthly',
  'yearly',
] as const;
export type Recurrence = (typeof RECURRENCES)[number];

/** One history entry. It holds every input of its figures, so later profile edits do not change it. */
export interface Calculation {
  id: string;
  source: CalculationSource;
  /** The name that the user typed. It takes precedence over the name of a bundled product. */
  label?: string;
  category?: Category;
  catalogItemId?: string;
  challengeId?: string;
  price: number;
  currency: string;
  priceInProfileCurrency: number;
  /** The date of the exchange rates that converted the price, if any did. */
  rateDate?: LocalDate;
  minutes: number;
  phraseId: string;
  profileSnapshot: ProfileSnapshot;
  recurrence: Recurrence;
  expectedUseCount?: number;
  decision: Decision;
  /** Set unless `decision` is `undecided`. For `deferred` it is the start of the wait. */
  decidedAt?: Timestamp;
  /** Set only when `decision` is `deferred`. */
  deferredUntil?: LocalDate;
  createdAt: Timestamp;
}
