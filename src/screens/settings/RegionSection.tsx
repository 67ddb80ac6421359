import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { CurrencyPicker } from '../../components/CurrencyPicker';
import { LanguageOptions } from '../../components/LanguageOptions';
import { findCountry, getCountryName } from '../../data/countries';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions, useProfile } from '../../hooks/useAppStore';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { ListGroup } from '../../ui/ListGroup';
import { Sheet } from '../../ui/Sheet';
import { CountryPicker } from './CountryPicker';
import { RateRefreshRow } from './RateRefreshRow';
import { SheetRow } from './SheetRow';

interface RegionSectionProps {
  onSelectCountry: (country: string) => void;
  onSelectCurrency: (currency: string) => void;
}

export function RegionSection({
  onSelectCountry,
  onSelectCurrency,
}: RegionSectionProps) {
  const { t } = useTranslation();
  const { language, country, currency } = useProfile();
  const { updateProfile } = useAppActions();
  const runAction = useActionRunner();
  const countryCurrency = findCountry(country)?.currency ?? currency;

  return (
    <ListGroup title={t('settings.sections.region')}>
      <SheetRow
        icon={Languages}
        title={t('settings.language')}
        value={LANGUAGE_NAMES[language]}
        renderSheet={sheetProps => (
          <Sheet {...sheetProps}>
            <LanguageOptions
              onSelect={selectedLanguage => {
                sheetProps.onClose();
                runAction(() => updateProfile({ language: selectedLanguage }));
              }}
            />
          </Sheet>
        )}
      />
      <SheetRow
        icon={Globe}
        title={t('settings.country.title')}
        value={getCountryName(country, language)}
        renderSheet={sheetProps => (
          <CountryPicker
            {...sheetProps}
            selectedCountry={country}
            onSelect={onSelectCountry}
          />
        )}
      />
      <SheetRow
        icon={Coins}
        title={t('pickers.currency.title')}
        value={currency}
        renderSheet={sheetProps => (
          <CurrencyPicker
            {...sheetProps}
            selectedCurrency={currency}
            suggestedCurrencies={[currency, countryCurrency]}
            onSelect={onSelectCurrency}
          />
        )}
      />
      <RateRefreshRow />
    </ListGroup>
  );
}
