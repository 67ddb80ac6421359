import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { CHART_COLORS } from '../../../ui/colors';
import { Illustration } from '../../../ui/Illustration';
import { SpringIn } from '../../../ui/SpringIn';

const PIECE_COUNT = 20;
const PIECE_COLORS = [
  CHART_COLORS.amber,
  CHART_COLORS.pink,
  CHART_COLORS.teal,
  CHART_COLORS.sky,
  CHART_COLORS.magenta,
];
const OUTER_RADIUS = { x: 118, y: 58 };
const INNER_RING_SCALE = 0.72;
const ROTATION_STEP_DEGREES = 67;
const SPRING_CONFIG = { duration: 900, dampingRatio: 0.7 };

/** A trophy that springs in while confetti spreads around it. */
export function Celebration() {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withSpring(1, SPRING_CONFIG));
  }, [progress]);

  return (
    <View aria-hidden style={styles.container}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
      <SpringIn>
        <Illustration name="trophy" size={88} />
      </SpringIn>
    </View>
  );
}

interface ConfettiPieceProps {
  index: number;
  progress: SharedValue<number>;
}

function ConfettiPiece({ index, progress }: ConfettiPieceProps) {
  const angle = (2 * Math.PI * index) / PIECE_COUNT;
  const ringScale = index % 2 === 0 ? 1 : INNER_RING_SCALE;
  const positionStyle = useAnimatedStyle(() => {
    const distance = ringScale * progress.get();
    return {
      transform: [
        { translateX: Math.cos(angle) * OUTER_RADIUS.x * distance },
        { translateY: Math.sin(angle) * OUTER_RADIUS.y * distance },
        { rotate: `${index * ROTATION_STEP_DEGREES * progress.get()}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        styles.piece,
        { backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length] },
        positionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  container: { height: 128, alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
});
