import { useTranslation } from 'react-i18next';
import { PayField } from '../../components/PayField';
import { calculateHourlyRate } from '../../domain/profile/calculateHourlyRate';
import { Button } from '../../ui/Button';
import { SheetFooter } from '../../ui/SheetFooter';
import { HourlyRatePreview } from './HourlyRatePreview';
import { useProfileEditor, type ProfileEditorProps } from './useProfileEditor';

export function PayForm({ onSaved }: ProfileEditorProps) {
  const { t } = useTranslation();
  const { profile, control, preview, submitForm } = useProfileEditor(
    onSaved,
    'payAmount',
  );
  return (
    <>
      <PayField control={control} currency={profile.currency} />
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
