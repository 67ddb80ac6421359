import type { Language, LocalizedText } from '../Language';

type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

/** Compares the work time with a fixed duration in clock time. */
interface ReferenceClaim {
  comparison: 'about' | 'longer' | 'shorter' | 'multiple';
  referenceMinutes: number;
}

/** Quotes a figure that depends on the entry's `profileSnapshot`. */
interface ProfileClaim {
  comparison: 'workTime' | 'payShare' | 'payMonths';
}

interface PhraseContent {
  /** Saved entries refer to it, so a released id is never removed or reused. */
  id: string;
  /** Inclusive. */
  minMinutes: number;
  /** Inclusive. */
  maxMinutes: number;
  texts: LocalizedText;
  /** Replaces a text where the plural category of `{{count}}` changes the counted noun. */
  pluralTexts?: Partial<
    Record<Language, Partial<Record<PluralCategory, string>>>
  >;
}

export type ShockPhrase = PhraseContent & (ReferenceClaim | ProfileClaim);
