export type TextAlignment = 'start' | 'center' | 'end';

/** The physical `textAlign` value of each logical alignment, by layout direction. */
export const PHYSICAL_ALIGNMENTS = {
  ltr: { start: 'left', center: 'center', end: 'right' },
  rtl: { start: 'right', center: 'center', end: 'left' },
} as const;
