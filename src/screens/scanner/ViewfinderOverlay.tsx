import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Viewfinder } from '../../services/camera/Camera';
import { RADII } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';
import { CAMERA_BACKGROUND, SCRIM_OPACITY } from './cameraColors';

const RADIUS = RADII.hero;
const BRACKET_LINE_LENGTH = 30;
const CORNER_ROTATIONS = [0, 90, 180, 270];
/** An SVG path command for a clockwise quarter circle, without its end point. */
const ARC = `a${RADIUS} ${RADIUS} 0 0 1`;

/** Outlines the view, then the rounded square that the even-odd fill rule cuts out of it. */
function createScrimPath({
  x,
  y,
  size,
  viewWidth,
  viewHeight,
}: Viewfinder): string {
  const edgeLength = size - 2 * RADIUS;
  return [
    `M0 0 H${viewWidth} V${viewHeight} H0 Z`,
    `M${x + RADIUS} ${y}`,
    `h${edgeLength} ${ARC} ${RADIUS} ${RADIUS}`,
    `v${edgeLength} ${ARC} ${-RADIUS} ${RADIUS}`,
    `h${-edgeLength} ${ARC} ${-RADIUS} ${-RADIUS}`,
    `v${-edgeLength} ${ARC} ${RADIUS} ${-RADIUS} Z`,
  ].join(' ');
}

function createTopLeftBracketPath({ x, y }: Viewfinder): string {
  return `M${x} ${y + RADIUS + BRACKET_LINE_LENGTH} v${-BRACKET_LINE_LENGTH} ${ARC} ${RADIUS} ${-RADIUS} h${BRACKET_LINE_LENGTH}`;
}

/** Dims everything outside the square that the model sees, and marks its corners. */
export function ViewfinderOverlay({ viewfinder }: { viewfinder: Viewfinder }) {
  const { colors } = useTheme();
  const { x, y, size } = viewfinder;

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path
          d={createScrimPath(viewfinder)}
          fill={CAMERA_BACKGROUND}
          fillOpacity={SCRIM_OPACITY}
          fillRule="evenodd"
        />
        {CORNER_ROTATIONS.map(degrees => (
          <Path
            key={degrees}
            d={createTopLeftBracketPath(viewfinder)}
            transform={`rotate(${degrees} ${x + size / 2} ${y + size / 2})`}
            fill="none"
            stroke={colors.onHero}
            strokeWidth={4}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
