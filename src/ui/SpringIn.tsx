import { useEffect, type ReactNode } from 'react';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

const SPRING_CONFIG = { duration: 450, dampingRatio: 0.6 };

interface SpringInProps {
  delayMs?: number;
  /** The default suits a picture. A full-width card starts close to 1. */
  initialScale?: number;
  children: ReactNode;
}

/** Scales and fades its content in once, after mount. With reduced motion it shows at once. */
export function SpringIn({
  delayMs = 0,
  initialScale = 0.2,
  children,
}: SpringInProps) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [initialScale, 1]) },
    ],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withSpring(1, SPRING_CONFIG)));
  }, [delayMs, progress]);

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
