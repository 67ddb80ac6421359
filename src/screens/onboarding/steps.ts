import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export const STEP_NAMES = ['Language', 'Country', 'Contract', 'Pay'] as const;

export type StepParamList = Record<(typeof STEP_NAMES)[number], undefined>;

export interface StepProps {
  navigation: NativeStackNavigationProp<StepParamList>;
}
