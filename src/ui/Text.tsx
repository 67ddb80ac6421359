import {
  Platform,
  Text as BaseText,
  type TextProps as BaseTextProps,
} from 'react-native';
import type { ColorToken } from './colors';
import { createThemedStyles } from './createThemedStyles';
import { PHYSICAL_ALIGNMENTS, type TextAlignment } from './textAlignment';
import {
  getFontStyle,
  TEXT_VARIANTS,
  type Script,
  type TextVariant,
} from './typography';
import { useTheme } from './useTheme';

export interface TextProps extends BaseTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextAlignment;
  /** For text that is not in the app's language, such as a language's own name. */
  script?: Script;
  /** A size from `useFittedFontSize`, which already includes the system font scale. */
  fittedFontSize?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  script,
  fittedFontSize,
  style,
  ...props
}: TextProps) {
  const theme = useTheme();
  const styles = useStyles();
  // iOS and Android swap left and right for Text in an RTL layout; the browser does not.
  const alignmentDirection = Platform.OS === 'web' ? theme.direction : 'ltr';

  return (
    <BaseText
      allowFontScaling={fittedFontSize === undefined}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      {...props}
      style={[
        styles.text,
        getFontStyle(variant, script ?? theme.script, fittedFontSize),
        {
          color: theme.colors[color],
          textAlign: PHYSICAL_ALIGNMENTS[alignmentDirection][align],
        },
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ direction }) => ({
  text: { flexShrink: 1, maxWidth: '100%', writingDirection: direction },
}));
