import { Platform, View, type ViewProps } from 'react-native';
import type { Direction } from './useTheme';

interface DirectionViewProps extends ViewProps {
  direction: Direction;
}

/** Sets the layout direction of its subtree. Unlike `I18nManager.forceRTL`, it needs no restart. */
export function DirectionView({
  direction,
  style,
  ...props
}: DirectionViewProps) {
  const directionProps =
    Platform.OS === 'web'
      ? { dir: direction, style }
      : { style: [style, { direction }] };
  return <View {...props} {...directionProps} />;
}
