import Hourglass from 'lucide-react-native/icons/hourglass';
import { calculateYearlyMinutes } from '../../domain/calculation/calculateYearlyMinutes';
import type { Recurrence } from '../../domain/calculation/Calculation';
import { useProfile } from '../../hooks/useAppStore';
import { useFormatter } from '../../i18n/useFormatter';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

interface WorkTimePreviewProps {
  /** Absent while no valid price is typed. */
  minutes: number | undefined;
  recurrence: Recurrence;
}

export function WorkTimePreview({ minutes, recurrence }: WorkTimePreviewProps) {
  const { t, formatWorkTime } = useFormatter();
  const profile = useProfile();

  if (minutes === undefined) {
    return (
      <Row gap="sm">
        <Icon icon={Hourglass} size={16} color="onHeroSecondary" />
        <Text color="onHeroSecondary">{t('home.previewHint')}</Text>
      </Row>
    );
  }

  const yearlyMinutes = calculateYearlyMinutes({ minutes, recurrence });
  return (
    <Row gap="sm">
      <Icon icon={Hourglass} size={16} color="heroAccent" />
      <Text variant="bodyStrong" color="heroAccent">
        {formatWorkTime(minutes, profile)}
        {yearlyMinutes !== undefined && yearlyMinutes > minutes && (
          <Text color="onHeroSecondary">{` · ${t('history.recurring.yearly', { value: formatWorkTime(yearlyMinutes, profile) })}`}</Text>
        )}
      </Text>
    </Row>
  );
}
