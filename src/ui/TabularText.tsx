import { StyleSheet } from 'react-native';
import { DirectionView } from './DirectionView';
import { Row } from './Row';
import { Text, type TextProps } from './Text';

const DIGIT_WIDTH_EM = 0.67;

interface TabularTextProps extends Pick<TextProps, 'variant' | 'color'> {
  children: string;
  fittedFontSize: number;
}

/** Gives every digit the same width, because DM Sans has no tabular figures. */
export function TabularText({ children, ...fontProps }: TabularTextProps) {
  const digitStyle = { width: fontProps.fittedFontSize * DIGIT_WIDTH_EM };

  // Words follow the layout direction, but a number reads left to right in every script.
  return (
    <Row aria-hidden gap="none">
      {children.split(/(\s)/).map((word, wordIndex) => (
        <DirectionView key={wordIndex} direction="ltr" style={styles.word}>
          {word.match(/\p{Nd}|\P{Nd}+/gu)?.map((segment, segmentIndex) => (
            <Text
              key={segmentIndex}
              {...fontProps}
              align="center"
              style={[
                /\p{Nd}/u.test(segment) && digitStyle,
                segment === ':' && styles.colon,
              ]}
            >
              {segment}
            </Text>
          ))}
        </DirectionView>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row' },
  // Otherwise the gap beside a narrow 1 is wider than the one between hours and minutes.
  colon: { marginHorizontal: 5 },
});
