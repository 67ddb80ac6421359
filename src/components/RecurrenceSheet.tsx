import { useTranslation } from 'react-i18next';
import {
  RECURRENCES,
  type Recurrence,
} from '../domain/calculation/Calculation';
import { OptionSheet, type OptionSheetProps } from '../ui/OptionSheet';

export function RecurrenceSheet(
  props: Omit<OptionSheetProps<Recurrence>, 'title' | 'options'>,
) {
  const { t } = useTranslation();
  return (
    <OptionSheet
      {...props}
      title={t('pickers.recurrence.title')}
      options={RECURRENCES.map(value => ({
        value,
        title: t(`pickers.recurrence.${value}`),
      }))}
    />
  );
}
