import type { Language, LocalizedText } from '../Language';

/** Compares the work time with a fixed duration in clock time. */
interface ReferenceClaim {
  comparison: 'about' | 'longer' | 'shorter' | 'multiple';
  referenceMinutes: number;
}

/** Quotes a figure that depends on the entry's `profileSnapshot`. */
interface ProfileClaim {
  comparison: 'workTime' | 'payShare' | 'payMonths';
}

/** Texts by the CLDR plural category of `{{count}}`, which is never below 3. */
interface PluralTexts {
  few?: string;
  many?: string;
}

interface PhraseContent {
  /** Saved entries refer to it, so a released id is never removed or reused. */
  id: string;
  /** Inclusive. */
  minMinutes: number;
  /** Inclusive. */
  maxMinutes: number;
  texts: LocalizedText;
  /** Overrides `texts` where the counted noun has several plural forms. */
  pluralTexts?: Partial<Record<Language, PluralTexts>>;
}

export type ShockPhrase = PhraseContent & (ReferenceClaim | ProfileClaim);
