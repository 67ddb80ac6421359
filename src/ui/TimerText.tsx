import { StyleSheet, View } from 'react-native';
import { estimateTextWidth } from './estimateTextWidth';
import { TabularText } from './TabularText';
import type { TextProps } from './Text';
import { useFittedFontSize } from './useFittedFontSize';

interface TimerTextProps extends Pick<TextProps, 'variant' | 'color'> {
  children: string;
}

/** A centred countdown whose digits keep their positions as they change. */
export function TimerText({
  children,
  variant = 'display',
  color,
}: TimerTextProps) {
  const { fittedFontSize, onLayout } = useFittedFontSize(
    variant,
    estimateTextWidth(children),
  );

  return (
    <View
      accessible
      role="timer"
      aria-label={children}
      onLayout={onLayout}
      style={styles.container}
    >
      <TabularText
        variant={variant}
        color={color}
        fittedFontSize={fittedFontSize}
      >
        {children}
      </TabularText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'center' },
});
