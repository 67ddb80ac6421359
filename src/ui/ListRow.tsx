import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Row } from './Row';
import { Text } from './Text';
import { SPACING } from './tokens';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** A tile or illustration in place of `icon`. */
  leading?: ReactNode;
  /** Secondary text at the end edge. It moves under the title when both do not fit. */
  value?: string;
  /** Replaces the chevron of a pressable row. It may be a control only without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive,
}: ListRowProps) {
  const content = (
    <>
      {icon ? (
        <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />
      ) : (
        leading
      )}
      <Row flex={1} canWrap justify="between" style={styles.texts}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? <Text color="textSecondary">{value}</Text> : null}
      </Row>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableScale onPress={onPress} style={styles.row}>
      {content}
      {trailing === undefined && (
        <View style={styles.chevron}>
          <Icon
            icon={ChevronRight}
            size={16}
            color="textSecondary"
            isDirectional
          />
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { rowGap: 0 },
  titles: { maxWidth: '100%' },
  chevron: { marginStart: -SPACING.sm, marginEnd: -SPACING.xs },
});
