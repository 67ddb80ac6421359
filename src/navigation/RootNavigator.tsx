import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppStore } from '../hooks/useAppStore';
import { useAutomaticRateRefresh } from '../hooks/useAutomaticRateRefresh';
import { useCrashReporting } from '../hooks/useCrashReporting';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { AboutScreen } from '../screens/about/AboutScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { RewardsScreen } from '../screens/rewards/RewardsScreen';
import { SavingsScreen } from '../screens/savings/SavingsScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A card that slides up. On iOS a native modal would cover the root's sheets and toasts.
const SLIDE_UP_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
} as const;

export function RootNavigator() {
  const hasProfile = useAppStore(state => state.profile !== null);
  useAutomaticRateRefresh();
  useCrashReporting();
  useEntitlementSync();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasProfile ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen
            name="Scanner"
            component={ScannerScreen}
            options={SLIDE_UP_OPTIONS}
          />
          <Stack.Screen name="Savings" component={SavingsScreen} />
          <Stack.Screen name="Rewards" component={RewardsScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={SLIDE_UP_OPTIONS}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
