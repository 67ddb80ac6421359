import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from './colors';
import { useTheme } from './useTheme';

interface IconProps {
  /** The default export of `lucide-react-native/icons/<name>`. */
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  /** Mirrors the icon in an RTL layout. Set it for horizontal arrows and chevrons. */
  isDirectional?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isDirectional,
}: IconProps) {
  const { colors, direction } = useTheme();
  return (
    <View
      aria-hidden
      style={isDirectional && direction === 'rtl' && styles.mirrored}
    >
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
