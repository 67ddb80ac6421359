import { useState } from 'react';
import { useProfile } from '../../hooks/useAppStore';
import { getFixedCostsError } from '../../i18n/profileForm';
import { useFormatter } from '../../i18n/useFormatter';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { SheetFooter } from '../../ui/SheetFooter';
import { SwitchRow } from '../../ui/SwitchRow';
import { ChangeSummary } from './ChangeSummary';
import type {
  NewDefaults,
  ProfileChanges,
  SourceChange,
} from './useProfileChange';

interface NewDefaultsFormProps {
  change: SourceChange;
  newDefaults: NewDefaults;
  onSubmit: (changes: ProfileChanges) => void;
}

export function NewDefaultsForm({
  change,
  newDefaults: { currency, weeklyHours },
  onSubmit,
}: NewDefaultsFormProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const profile = useProfile();
  const [isCurrencyAccepted, setIsCurrencyAccepted] = useState(
    currency?.isPreselected ?? false,
  );
  const [areHoursAccepted, setAreHoursAccepted] = useState(
    weeklyHours?.isPreselected ?? false,
  );

  const changes = {
    ...change,
    currency:
      currency && isCurrencyAccepted ? currency.value : profile.currency,
    weeklyHours:
      weeklyHours && areHoursAccepted ? weeklyHours.value : profile.weeklyHours,
  };
  // With a new currency, the next form has the pay and the fixed costs, and checks them.
  const fixedCostsError = isCurrencyAccepted
    ? undefined
    : getFixedCostsError(formatter, profile.currency, {
        ...profile,
        ...changes,
      });

  function formatHourCount(count: number): string {
    return t('units.quantity.hours', { count });
  }

  return (
    <>
      <ChangeSummary change={change} />
      <ListGroup>
        {currency && (
          <SwitchRow
            title={t('settings.defaults.currency', {
              currency: currency.value,
            })}
            subtitle={t('settings.currentValue', { value: profile.currency })}
            value={isCurrencyAccepted}
            onValueChange={setIsCurrencyAccepted}
          />
        )}
        {weeklyHours && (
          <SwitchRow
            title={t('settings.defaults.weeklyHours', {
              hours: formatHourCount(weeklyHours.value),
            })}
            subtitle={t('settings.currentValue', {
              value: formatHourCount(profile.weeklyHours),
            })}
            value={areHoursAccepted}
            onValueChange={setAreHoursAccepted}
          />
        )}
      </ListGroup>
      {fixedCostsError ? (
        <Notice
          tone="danger"
          message={`${fixedCostsError} ${t('settings.defaults.fixedCostsAdvice')}`}
        />
      ) : null}
      <SheetFooter>
        <Button
          label={t(isCurrencyAccepted ? 'common.continue' : 'common.save')}
          isDisabled={fixedCostsError !== undefined}
          onPress={() => onSubmit(changes)}
        />
      </SheetFooter>
    </>
  );
}
