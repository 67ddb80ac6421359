import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../../ui/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SHADOWS } from '../../../ui/tokens';
import { THUMB_SIZE, useSliderGesture } from './useSliderGesture';

const TRACK_HEIGHT = 8;
const SPRING_CONFIG = { duration: 120, dampingRatio: 1 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface GuessSliderProps {
  label: string;
  valueText?: string;
  /** The initial stop, and after that the last value passed to `onIndexChange`. */
  index: number;
  maxIndex: number;
  /** Must be memoised, or the gesture is rebuilt during a drag. */
  onIndexChange: (index: number) => void;
}

export function GuessSlider({
  label,
  valueText,
  index,
  maxIndex,
  onIndexChange,
}: GuessSliderProps) {
  const styles = useStyles();
  const { gesture, selectedIndex, selectIndex, onLayout } = useSliderGesture({
    initialIndex: index,
    maxIndex,
    onIndexChange,
  });
  const fillPercent = useDerivedValue(() =>
    withSpring((100 * selectedIndex.get()) / maxIndex, SPRING_CONFIG),
  );
  const fillStyle = useAnimatedStyle(() => ({
    width: `${fillPercent.get()}%`,
  }));

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    selectIndex(nativeEvent.actionName === 'increment' ? index + 1 : index - 1);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // On iOS, role="slider" does not set the trait that enables VoiceOver's adjust gestures.
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={maxIndex}
        aria-valuenow={index}
        aria-valuetext={valueText}
        onLayout={onLayout}
        style={styles.slider}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]}>
            <View testID="slider-thumb" style={styles.thumb} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    paddingHorizontal: THUMB_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  // The fill also covers the track's start padding, in addition to its animated width.
  fill: {
    boxSizing: 'content-box',
    marginStart: -THUMB_SIZE / 2,
    paddingStart: THUMB_SIZE / 2,
    height: TRACK_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    end: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 7,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
