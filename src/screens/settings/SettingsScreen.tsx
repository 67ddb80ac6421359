import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/BackHeader';
import { FormSheet } from '../../components/FormSheet';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { AppSection } from './AppSection';
import { CurrencyAmountsForm } from './CurrencyAmountsForm';
import { NewDefaultsForm } from './NewDefaultsForm';
import { PremiumSection } from './PremiumSection';
import { RegionSection } from './RegionSection';
import { useProfileChange } from './useProfileChange';
import { WorkSection } from './WorkSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const {
    pendingChange,
    submitSourceChange,
    submitChanges,
    clearPendingChange,
  } = useProfileChange();

  return (
    <Screen header={<BackHeader title={t('settings.title')} />}>
      <WorkSection
        onSelectContract={contractType => submitSourceChange({ contractType })}
      />
      <RegionSection
        onSelectCountry={country => submitSourceChange({ country })}
        onSelectCurrency={currency => submitChanges({ currency })}
      />
      <PremiumSection />
      <AppSection />

      {pendingChange?.step === 'defaults' && (
        <Sheet
          isOpen
          title={t(
            'country' in pendingChange.change
              ? 'settings.defaults.countryTitle'
              : 'settings.defaults.contractTitle',
          )}
          onClose={clearPendingChange}
        >
          <NewDefaultsForm
            change={pendingChange.change}
            newDefaults={pendingChange.newDefaults}
            onSubmit={submitChanges}
          />
        </Sheet>
      )}
      {pendingChange?.step === 'amounts' && (
        <FormSheet
          isOpen
          title={t('settings.currency.title', {
            currency: pendingChange.changes.currency,
          })}
          onClose={clearPendingChange}
        >
          <CurrencyAmountsForm
            changes={pendingChange.changes}
            onSaved={clearPendingChange}
          />
        </FormSheet>
      )}
    </Screen>
  );
}
