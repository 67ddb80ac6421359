export const STEP_NAMES = ['Language', 'Country', 'Contract', 'Pay'] as const;

export type StepParamList = Record<(typeof STEP_NAMES)[number], undefined>;
