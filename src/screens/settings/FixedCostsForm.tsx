import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { calculateDisposableHourlyRate } from '../../domain/profile/calculateHourlyRate';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { SheetFooter } from '../../ui/SheetFooter';
import { Text } from '../../ui/Text';
import { HourlyRatePreview } from './HourlyRatePreview';
import { useProfileEditor, type ProfileEditorProps } from './useProfileEditor';

export function FixedCostsForm({ onSaved }: ProfileEditorProps) {
  const { t } = useTranslation();
  const { profile, control, preview, saveChanges, submitForm } =
    useProfileEditor(onSaved);
  return (
    <>
      <Text color="textSecondary">{t('settings.fixedCosts.message')}</Text>
      <AmountField
        control={control}
        name="monthlyFixedCosts"
        label={t('settings.fixedCosts.title')}
        hint={t('settings.fixedCosts.optional')}
        currency={profile.currency}
      />
      <HourlyRatePreview
        label={t('settings.fixedCosts.hourlyRate')}
        hourlyRate={preview && calculateDisposableHourlyRate(preview)}
        currency={profile.currency}
      />
      <SheetFooter>
        <ButtonRow>
          {profile.monthlyFixedCosts !== undefined && (
            <Button
              variant="dangerTonal"
              label={t('common.remove')}
              onPress={() => saveChanges({ monthlyFixedCosts: undefined })}
            />
          )}
          <Button label={t('common.save')} onPress={submitForm} />
        </ButtonRow>
      </SheetFooter>
    </>
  );
}
