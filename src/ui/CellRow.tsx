import { useEffect } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { createThemedStyles } from './createThemedStyles';
import { Row } from './Row';
import { REVEAL_DURATION_MS } from './tokens';

interface CellRowProps {
  /** With a fraction, as in a workday of 7.5 hours, the last cell is narrower. */
  cellCount: number;
  /** With a fraction, the last filled cell is partly filled. */
  filledCount: number;
  cellHeight?: number;
  /** With `rowCount`, makes the rows of a grid fill one after another. */
  rowIndex?: number;
  rowCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** Amber cells on a hero card. Hidden from screen readers: the caller states the value in text. */
export function CellRow({
  cellCount,
  filledCount,
  cellHeight = 18,
  rowIndex = 0,
  rowCount = 1,
  style,
}: CellRowProps) {
  const styles = useStyles();
  const animatedCount = useSharedValue(useReducedMotion() ? filledCount : 0);

  useEffect(() => {
    const duration = REVEAL_DURATION_MS / rowCount;
    animatedCount.set(
      withDelay(
        rowIndex * duration,
        withTiming(filledCount, { duration, easing: Easing.linear }),
      ),
    );
  }, [animatedCount, filledCount, rowCount, rowIndex]);

  return (
    <Row aria-hidden gap="xs" style={style}>
      {Array.from({ length: Math.ceil(cellCount) }, (_, index) => {
        const capacity = Math.min(cellCount - index, 1);
        return (
          <View
            key={index}
            style={[
              styles.cell,
              {
                flex: capacity,
                height: cellHeight,
                borderRadius: cellHeight / 3,
              },
            ]}
          >
            {index < filledCount && (
              <CellFill
                index={index}
                capacity={capacity}
                animatedCount={animatedCount}
              />
            )}
          </View>
        );
      })}
    </Row>
  );
}

interface CellFillProps {
  index: number;
  capacity: number;
  animatedCount: SharedValue<number>;
}

function CellFill({ index, capacity, animatedCount }: CellFillProps) {
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({
    width: `${clamp((animatedCount.get() - index) / capacity, 0, 1) * 100}%`,
  }));
  return <Animated.View style={[styles.fill, widthStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.heroSurface },
  fill: { height: '100%', backgroundColor: colors.heroAccent },
}));
