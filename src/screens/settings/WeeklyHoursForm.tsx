import { useTranslation } from 'react-i18next';
import { HoursField } from '../../components/HoursField';
import { findCountry } from '../../data/countries';
import { calculateHourlyRate } from '../../domain/profile/calculateHourlyRate';
import { getDefaultWeeklyHours } from '../../domain/profile/getDefaultWeeklyHours';
import { Button } from '../../ui/Button';
import { SheetFooter } from '../../ui/SheetFooter';
import { HourlyRatePreview } from './HourlyRatePreview';
import { useProfileEditor, type ProfileEditorProps } from './useProfileEditor';

export function WeeklyHoursForm({ onSaved }: ProfileEditorProps) {
  const { t } = useTranslation();
  const { profile, control, preview, submitForm } = useProfileEditor(
    onSaved,
    'weeklyHours',
  );
  return (
    <>
      <HoursField
        control={control}
        name="weeklyHours"
        defaultHours={getDefaultWeeklyHours(
          profile.contractType,
          findCountry(profile.country),
        )}
      />
      <HourlyRatePreview
        label={t('settings.hourlyRate')}
        hourlyRate={preview && calculateHourlyRate(preview)}
        currency={profile.currency}
      />
      <SheetFooter>
        <Button label={t('common.save')} onPress={submitForm} />
      </SheetFooter>
    </>
  );
}
