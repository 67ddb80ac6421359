import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';

interface PerspectiveRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
  onPress?: () => void;
}

/** Unlike in a `ListRow`, the value is the emphasised part. */
export function PerspectiveRow({
  icon,
  label,
  value,
  onPress,
}: PerspectiveRowProps) {
  const content = (
    <Row testID="perspective-row" accessible={!onPress} style={styles.row}>
      <Icon icon={icon} color="textSecondary" />
      <Row flex={1} canWrap justify="between" style={styles.texts}>
        <Text>{label}</Text>
        <Row gap="xs">
          <Text variant="bodyStrong" color={onPress ? 'primary' : 'text'}>
            {value}
          </Text>
          {onPress && (
            <Icon icon={ChevronRight} size={16} color="primary" isDirectional />
          )}
        </Row>
      </Row>
    </Row>
  );
  return onPress ? (
    <PressableScale onPress={onPress}>{content}</PressableScale>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { rowGap: 0 },
});
