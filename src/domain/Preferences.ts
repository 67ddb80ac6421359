export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Preferences {
  appearance: Appearance;
  /** Foreign currencies of recent entries, most recent first. */
  recentCurrencies: string[];
}
