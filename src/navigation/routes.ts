import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type PaywallReason =
  'scanLimit' | 'history' | 'stats' | 'ads' | 'settings';

export type TabParamList = {
  Home: undefined;
  Challenge: undefined;
  History: undefined;
  Stats: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Result: { calculationId: string };
  Scanner: undefined;
  Savings: undefined;
  Rewards: undefined;
  Paywall: { reason: PaywallReason };
  Settings: undefined;
  Privacy: undefined;
  About: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Route>;

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
