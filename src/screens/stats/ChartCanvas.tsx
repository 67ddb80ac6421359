import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useTheme } from '../../ui/useTheme';

/** An SVG of the full width whose x axis follows the reading direction. It must contain no text. */
export function ChartCanvas({
  height,
  children,
}: {
  height: number;
  children: ReactNode;
}) {
  const { direction } = useTheme();
  // On a phone, shapes with percentages keep their cached paths until the `width` prop changes.
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      testID="chart-canvas"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.canvas, direction === 'rtl' && styles.mirrored]}
    >
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
