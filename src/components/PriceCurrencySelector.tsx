import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { convertMoney } from '../domain/rates/convertMoney';
import { useAppStore, useProfile } from '../hooks/useAppStore';
import { useRateRefresh } from '../hooks/useRateRefresh';
import { Button } from '../ui/Button';
import { DropdownPill } from '../ui/DropdownPill';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { CurrencyPicker } from './CurrencyPicker';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

interface PriceCurrencySelectorProps {
  currency: string;
  onSelect: (currency: string) => void;
  variant?: 'surface' | 'hero';
}

/** Chooses the currency of a typed price, among those that the cached rates can convert. */
export function PriceCurrencySelector({
  currency,
  onSelect,
  variant,
}: PriceCurrencySelectorProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const rateCache = useAppStore(state => state.rateCache);
  const recentCurrencies = useAppStore(
    state => state.preferences.recentCurrencies,
  );
  const [isOpen, setIsOpen] = useState(false);

  function hasRate(candidateCurrency: string): boolean {
    return (
      convertMoney(
        { amount: 1, currency: candidateCurrency },
        profile.currency,
        rateCache,
      ) !== undefined
    );
  }

  return (
    <>
      <DropdownPill
        label={t('pickers.currency.title')}
        value={currency}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <CurrencyPicker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        selectedCurrency={currency}
        onSelect={onSelect}
        suggestedCurrencies={[
          profile.currency,
          ...recentCurrencies,
          ...COMMON_CURRENCIES,
        ]}
        hasRate={hasRate}
        notice={rateCache ? undefined : <MissingRatesNotice />}
      />
    </>
  );
}

function MissingRatesNotice() {
  const { t } = useTranslation();
  const { isRefreshing, refreshRates } = useRateRefresh();
  return (
    <Stack gap="sm">
      <Notice tone="warning" message={t('pickers.currency.ratesUnavailable')} />
      <Button
        isCompact
        variant="tonal"
        label={t('common.retry')}
        isLoading={isRefreshing}
        onPress={refreshRates}
      />
    </Stack>
  );
}
