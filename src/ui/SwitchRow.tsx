import { Platform, Switch } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { SPACING } from './tokens';
import { useTheme } from './useTheme';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Unlike View and Text, the native Switch ignores aria-label.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          hitSlop={SPACING.md}
          trackColor={{ false: colors.borderStrong, true: colors.primary }}
          ios_backgroundColor={colors.borderStrong}
          thumbColor={colors.onHero}
          {...(Platform.OS === 'web' && { activeThumbColor: colors.onHero })}
        />
      }
    />
  );
}
