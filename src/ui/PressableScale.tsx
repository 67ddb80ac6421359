import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { DISABLED_OPACITY } from './tokens';
import { useHaptics, type HapticEffect } from './useHaptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const SPRING_CONFIG = { duration: 150, dampingRatio: 1 };

export interface PressableScaleProps extends Omit<
  PressableProps,
  'children' | 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut' | 'style'
> {
  onPress: () => void;
  isDisabled?: boolean;
  hapticEffect?: HapticEffect;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that shrinks, dims and plays a haptic when pressed. */
export function PressableScale({
  onPress,
  isDisabled,
  hapticEffect = 'press',
  role = 'button',
  style,
  ...props
}: PressableScaleProps) {
  const { playHapticEffect } = useHaptics();
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const idleOpacity = isDisabled && !props['aria-busy'] ? DISABLED_OPACITY : 1;
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      pressProgress.get(),
      [0, 1],
      [idleOpacity, PRESSED_OPACITY],
    ),
    transform: [
      { scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) },
    ],
  }));

  function handlePress() {
    playHapticEffect(hapticEffect);
    onPress();
  }

  return (
    <AnimatedPressable
      {...props}
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, animatedStyle]}
    />
  );
}
