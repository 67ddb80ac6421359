import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ComponentType, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as BaseTextInput,
  type TextInputProps as BaseTextInputProps,
} from 'react-native';
import { FieldContext } from './FieldContext';
import { IsInsideSheetContext } from './sheetContexts';
import type { TextProps } from './Text';
import { PHYSICAL_ALIGNMENTS } from './textAlignment';
import { MIN_TOUCH_SIZE } from './tokens';
import { getFontStyle, TEXT_VARIANTS } from './typography';
import { useTheme } from './useTheme';

// BottomSheetTextInput lifts its sheet above the keyboard. In the browser it throws on blur.
const SheetTextInput: ComponentType<BaseTextInputProps> =
  Platform.OS === 'web' ? BaseTextInput : BottomSheetTextInput;

/** Hexadecimal alpha of 40%. Android draws the selection colour as given, behind the text. */
const SELECTION_ALPHA = Platform.OS === 'android' ? '66' : '';

export interface TextInputProps
  extends
    BaseTextInputProps,
    Pick<TextProps, 'variant' | 'align' | 'fittedFontSize'> {
  isOnHero?: boolean;
  ref?: Ref<BaseTextInput>;
}

/** An input without a frame. Inside a `FieldFrame` it takes the frame's label and error state. */
export function TextInput({
  variant = 'body',
  align = 'start',
  fittedFontSize,
  isOnHero,
  onFocus,
  onBlur,
  style,
  ...props
}: TextInputProps) {
  const { colors, colorScheme, direction, script } = useTheme();
  const field = useContext(FieldContext);
  const Input = useContext(IsInsideSheetContext)
    ? SheetTextInput
    : BaseTextInput;
  // iOS misplaces the text of a one-line input that has a lineHeight.
  const { lineHeight, ...fontStyle } = getFontStyle(
    variant,
    script,
    fittedFontSize,
  );
  const cursorColor = isOnHero ? colors.heroAction : colors.primary;

  return (
    <Input
      aria-label={field?.label}
      aria-invalid={field?.hasError}
      allowFontScaling={fittedFontSize === undefined}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      keyboardAppearance={colorScheme}
      placeholderTextColor={
        isOnHero ? colors.onHeroSecondary : colors.textSecondary
      }
      cursorColor={cursorColor}
      selectionHandleColor={cursorColor}
      selectionColor={cursorColor + SELECTION_ALPHA}
      {...props}
      onFocus={event => {
        field?.setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        field?.setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        fontStyle,
        {
          minHeight: Math.max(lineHeight, MIN_TOUCH_SIZE),
          color: isOnHero ? colors.onHero : colors.text,
          textAlign: PHYSICAL_ALIGNMENTS[direction][align],
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    minWidth: 0,
    flexShrink: 1,
    padding: 0,
    // Android's font padding would lift Arabic text above the centre line.
    includeFontPadding: false,
    position: 'relative',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
