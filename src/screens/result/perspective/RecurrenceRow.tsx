import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { RecurrenceSheet } from '../../../components/RecurrenceSheet';
import { calculateYearlyMinutes } from '../../../domain/calculation/calculateYearlyMinutes';
import type { Calculation } from '../../../domain/calculation/Calculation';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppActions } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../i18n/useFormatter';
import { PerspectiveRow } from './PerspectiveRow';

export function RecurrenceRow({ calculation }: { calculation: Calculation }) {
  const { t, formatWorkTime } = useFormatter();
  const { updateCalculation } = useAppActions();
  const runAction = useActionRunner();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const yearlyMinutes = calculateYearlyMinutes(calculation);
  const recurrenceName = t(`pickers.recurrence.${calculation.recurrence}`);

  return (
    <>
      <PerspectiveRow
        icon={CalendarDays}
        label={yearlyMinutes ? recurrenceName : t('pickers.recurrence.title')}
        value={
          yearlyMinutes
            ? t('history.recurring.yearly', {
                value: formatWorkTime(
                  yearlyMinutes,
                  calculation.profileSnapshot,
                ),
              })
            : recurrenceName
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <RecurrenceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selectedValue={calculation.recurrence}
        onSelect={recurrence =>
          runAction(() => updateCalculation(calculation.id, { recurrence }))
        }
      />
    </>
  );
}
