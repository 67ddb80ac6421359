import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useCountryOptions } from '../../components/useCountryOptions';
import { useAppActions, useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { Button } from '../../ui/Button';
import { PickerList } from '../../ui/PickerList';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Stack } from '../../ui/Stack';
import { SCREEN_GUTTER, SPACING } from '../../ui/tokens';
import { StepHeader } from './StepHeader';
import type { StepProps } from './steps';
import { StepTitle } from './StepTitle';

export function CountryStep({ navigation }: StepProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { setDraftLocale } = useAppActions();
  const selectedCountry = useAppStore(state => state.draftLocale.country);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [query, setQuery] = useState('');
  // Follows the selection only when the query changes, so that a pressed row does not move.
  const [pinnedCountry, setPinnedCountry] = useState(selectedCountry);
  const options = useCountryOptions(query, [
    device.getCountryCode(),
    pinnedCountry,
  ]);

  // Continue never confirms a selection that the search hides. A single match needs no tap.
  const visibleChoice =
    options.length === 1
      ? options[0]
      : options.find(({ value }) => value === selectedCountry);

  function openContractStep() {
    if (visibleChoice) {
      setDraftLocale({ country: visibleChoice.value });
      navigation.navigate('Contract');
    }
  }

  function changeQuery(text: string) {
    setQuery(text);
    setPinnedCountry(selectedCountry);
  }

  function selectCountry(country: string) {
    setDraftLocale({ country });
    Keyboard.dismiss();
  }

  return (
    <Screen
      isScrollable={false}
      header={<StepHeader />}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!visibleChoice}
          onPress={openContractStep}
        />
      }
    >
      <Stack gap="lg" style={styles.search}>
        {!isKeyboardVisible && (
          <StepTitle
            title={t('onboarding.country.title')}
            message={t('onboarding.country.message')}
          />
        )}
        <SearchField
          label={t('settings.country.search')}
          clearLabel={t('common.clearSearch')}
          value={query}
          onChangeText={changeQuery}
        />
      </Stack>
      <PickerList
        options={options}
        selectedValue={visibleChoice?.value}
        onSelect={selectCountry}
        emptyMessage={t('settings.country.empty')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
