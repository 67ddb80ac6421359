import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { estimateTextWidth } from './estimateTextWidth';
import { Row } from './Row';
import { Stack } from './Stack';
import { TabularText } from './TabularText';
import { Text, type TextProps } from './Text';
import { useFittedFontSize } from './useFittedFontSize';

const UNIT_SCALE = 0.45;
const MIN_ONE_LINE_FONT_SIZE = 16;

interface FittedTextProps extends Pick<
  TextProps,
  'variant' | 'color' | 'align' | 'role' | 'testID'
> {
  children: string;
  /** Follows the value in a smaller size. */
  unit?: string;
  /** The formatted `useCountUp` value. It covers `children` until the two are equal. */
  countUpText?: string;
  style?: StyleProp<ViewStyle>;
}

/** Text that shrinks to fit one line. It wraps between words only if it would become too small. */
export function FittedText({
  children,
  unit,
  countUpText = children,
  variant = 'numericValue',
  color,
  align = 'start',
  style,
  ...props
}: FittedTextProps) {
  const unitWidth = unit
    ? estimateTextWidth(' ') + estimateTextWidth(unit) * UNIT_SCALE
    : 0;
  const widthInEm = estimateTextWidth(children) + unitWidth;
  const {
    fittedFontSize: oneLineFontSize,
    availableWidth,
    maxFontSize,
    onLayout,
  } = useFittedFontSize(variant, widthInEm);
  const longestWordWidth = Math.max(
    ...children.split(' ').map(estimateTextWidth),
  );
  const wrappedFontSize = Math.min(
    MIN_ONE_LINE_FONT_SIZE,
    maxFontSize,
    availableWidth / longestWordWidth,
  );
  const fittedFontSize = Math.max(oneLineFontSize, wrappedFontSize);
  const isCounting = countUpText !== children;
  const fontProps = { variant, color, fittedFontSize };
  const unitSuffix = unit ? (
    <>
      {' '}
      <Text {...fontProps} fittedFontSize={fittedFontSize * UNIT_SCALE}>
        {unit}
      </Text>
    </>
  ) : null;

  return (
    <Stack
      gap="none"
      align={align}
      onLayout={onLayout}
      style={[styles.container, style]}
    >
      {/* Requests the unshrunk width, so that the measured width is independent of the font size. */}
      <View
        style={[styles.line, { width: Math.ceil(widthInEm * maxFontSize) }]}
      />
      <Text
        {...props}
        {...fontProps}
        align={align}
        style={isCounting && styles.hidden}
      >
        {children}
        {unitSuffix}
      </Text>
      {isCounting && (
        <Row
          aria-hidden
          gap="none"
          align="baseline"
          justify={align}
          style={StyleSheet.absoluteFill}
        >
          <TabularText {...fontProps}>{countUpText}</TabularText>
          <Text {...fontProps}>{unitSuffix}</Text>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, maxWidth: '100%' },
  line: { maxWidth: '100%' },
  hidden: { opacity: 0 },
});
