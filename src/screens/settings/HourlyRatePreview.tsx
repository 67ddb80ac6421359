import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { Card } from '../../ui/Card';
import { FittedText } from '../../ui/FittedText';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/tokens';

interface HourlyRatePreviewProps {
  label: string;
  /** Absent while the form is invalid. The card stays, so that the sheet keeps its height. */
  hourlyRate: number | undefined;
  currency: string;
}

export function HourlyRatePreview({
  label,
  hourlyRate,
  currency,
}: HourlyRatePreviewProps) {
  const { formatMoney } = useFormatter();
  return (
    <Card accessible tone="primary" padding="md" style={styles.card}>
      <Row justify="between">
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
        <FittedText color="primary" align="end" style={styles.rate}>
          {hourlyRate ? formatMoney(hourlyRate, currency) : '–'}
        </FittedText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
  },
  label: { flex: 1 },
  rate: { maxWidth: '60%' },
});
