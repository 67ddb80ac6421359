import type { Category } from '../domain/Category';
import type { ChallengeName } from '../domain/challenge/getChallengeName';
import { toEpochDay } from '../domain/challenge/toEpochDay';
import type { LocalDate } from '../domain/dates/LocalDate';
import type { IllustrationName } from '../ui/illustrations';
import challenges from './challenges.json';

type PriceKind = 'launch' | 'list' | 'average' | 'sale';

export interface ChallengeItem {
  id: string;
  dayIndex: number;
  name: ChallengeName;
  category: Category;
  price: number;
  currency: string;
  /** The year in which `price` applied. */
  year: number;
  priceKind: PriceKind;
  illustration: IllustrationName;
  /** The URL of a page that states `price`. */
  source?: string;
  /** True if `price` was checked against the text of `source`. */
  isVerified: boolean;
}

/** In `dayIndex` order. A JSON import has no literal types, so the tests check the union fields. */
export const CHALLENGE_ITEMS = challenges as readonly ChallengeItem[];

const ITEMS_BY_ID = new Map(CHALLENGE_ITEMS.map(item => [item.id, item]));

export function findChallengeItem(id: string): ChallengeItem | undefined {
  return ITEMS_BY_ID.get(id);
}

export function getDailyChallengeItem(date: LocalDate): ChallengeItem {
  const itemCount = CHALLENGE_ITEMS.length;
  // A clock reset to the epoch gives 1969-12-31 west of UTC, where the remainder is negative.
  const dayIndex = ((toEpochDay(date) % itemCount) + itemCount) % itemCount;
  const item = CHALLENGE_ITEMS[dayIndex];
  if (!item) {
    throw new RangeError(`date must have the format YYYY-MM-DD, got ${date}`);
  }
  return item;
}
