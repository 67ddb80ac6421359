import { useTranslation } from 'react-i18next';
import { HoursField } from '../../components/HoursField';
import { DEFAULT_HOURS_PER_DAY } from '../../domain/profile/Profile';
import { Button } from '../../ui/Button';
import { SheetFooter } from '../../ui/SheetFooter';
import { Text } from '../../ui/Text';
import { useProfileEditor, type ProfileEditorProps } from './useProfileEditor';

export function HoursPerDayForm({ onSaved }: ProfileEditorProps) {
  const { t } = useTranslation();
  const { control, submitForm } = useProfileEditor(onSaved);
  return (
    <>
      <Text color="textSecondary">{t('settings.hoursPerDay.message')}</Text>
      <HoursField
        control={control}
        name="hoursPerDay"
        defaultHours={DEFAULT_HOURS_PER_DAY}
      />
      <SheetFooter>
        <Button label={t('common.save')} onPress={submitForm} />
      </SheetFooter>
    </>
  );
}
