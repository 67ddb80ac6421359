import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import History from 'lucide-react-native/icons/history';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FREE_HISTORY_LIMIT } from '../../domain/history/applyHistoryLimit';
import { FREE_DAILY_SCAN_LIMIT } from '../../domain/premium/ScanCounter';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

const BENEFITS = [
  { id: 'scans', icon: ScanLine, limit: FREE_DAILY_SCAN_LIMIT },
  { id: 'history', icon: History, limit: FREE_HISTORY_LIMIT },
  { id: 'stats', icon: ChartColumn, limit: undefined },
  { id: 'ads', icon: EyeOff, limit: undefined },
] as const;

export function BenefitList({ isUnlocked }: { isUnlocked?: boolean }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {BENEFITS.map(({ id, icon, limit }) => (
        <Row key={id} accessible style={styles.row}>
          <IconTile icon={icon} />
          <Stack flex={1} gap="none">
            <Text variant="bodyStrong">
              {t(`premium.benefits.${id}.title`)}
            </Text>
            {!isUnlocked && (
              <Text variant="caption" color="textSecondary">
                {t(`premium.benefits.${id}.detail`, { limit })}
              </Text>
            )}
          </Stack>
          {isUnlocked && <Icon icon={CircleCheck} color="success" />}
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  // Denser than ListRow, so that the plans fit on the same screen.
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 7 },
});
