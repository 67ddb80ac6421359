import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../../ui/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SHADOWS } from '../../../ui/tokens';
import { useSlider, type SliderProps } from '../../../ui/useSlider';

/** The first and last stops are inset by half of this, so that the thumb stays on the track. */
const THUMB_SIZE = 30;
const TRACK_HEIGHT = 8;
const SPRING_CONFIG = { duration: 120, dampingRatio: 1 };

export function GuessSlider(props: SliderProps) {
  const { maxIndex } = props;
  const styles = useStyles();
  const { gesture, selectedIndex, viewProps } = useSlider(
    props,
    () => THUMB_SIZE / 2,
  );
  const fillPercent = useDerivedValue(() =>
    withSpring((100 * selectedIndex.get()) / maxIndex, SPRING_CONFIG),
  );
  const fillStyle = useAnimatedStyle(() => ({
    width: `${fillPercent.get()}%`,
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...viewProps} style={styles.slider}>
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
