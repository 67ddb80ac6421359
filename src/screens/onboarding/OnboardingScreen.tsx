import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Keyboard } from 'react-native';
import { ContractStep } from './ContractStep';
import { CountryStep } from './CountryStep';
import { LanguageStep } from './LanguageStep';
import { PayStep } from './PayStep';
import type { StepParamList } from './steps';
import { useOnboardingDraft } from './useOnboardingDraft';

const StepStack = createNativeStackNavigator<StepParamList>();

/** The steps are a native stack, for the system's back button and gesture. The draft outlives each step. */
export function OnboardingScreen() {
  const draft = useOnboardingDraft();

  return (
    <StepStack.Navigator
      screenOptions={{ headerShown: false }}
      screenListeners={{ blur: () => Keyboard.dismiss() }}
    >
      <StepStack.Screen name="Language" component={LanguageStep} />
      <StepStack.Screen name="Country" component={CountryStep} />
      <StepStack.Screen name="Contract">
        {({ navigation }) => (
          <ContractStep navigation={navigation} draft={draft} />
        )}
      </StepStack.Screen>
      <StepStack.Screen name="Pay">
        {() => <PayStep draft={draft} />}
      </StepStack.Screen>
    </StepStack.Navigator>
  );
}
