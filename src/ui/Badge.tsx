import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Row } from './Row';
import { Text } from './Text';
import { RADII, SPACING } from './tokens';
import { TONES, type Tone } from './tones';
import { useTheme } from './useTheme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', isLarge, style }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  // The outer row keeps the badge at its text's width inside a parent that stretches its children.
  return (
    <Row style={[styles.container, style]}>
      <View
        style={[
          styles.badge,
          isLarge && styles.large,
          { backgroundColor: colors[background] },
        ]}
      >
        <Text
          variant={isLarge ? 'label' : 'badge'}
          color={foreground}
          align="center"
        >
          {label}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.control,
  },
  large: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
});
