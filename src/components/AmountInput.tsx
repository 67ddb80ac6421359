import { StyleSheet } from 'react-native';
import { useFormatter } from '../i18n/useFormatter';
import { estimateTextWidth } from '../ui/estimateTextWidth';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TextInput, type TextInputProps } from '../ui/TextInput';
import { useFittedFontSize } from '../ui/useFittedFontSize';

/** A symbol that is a word or a code, such as "CHF", is smaller than the digits. */
const LONG_SYMBOL_SCALE = 0.55;

const SYMBOL_COLORS = {
  hero: { empty: 'onHeroSecondary', filled: 'onHero' },
  surface: { empty: 'textSecondary', filled: 'text' },
} as const;

export interface AmountInputProps extends TextInputProps {
  value: string;
  currency: string;
}

/** A frameless amount input that shrinks to fit, with the currency symbol on the locale's side. */
export function AmountInput({
  currency,
  variant = 'numericLarge',
  ...props
}: AmountInputProps) {
  const { formatNumber, getCurrencySymbol, isCurrencySymbolPrefix } =
    useFormatter();
  const placeholder = formatNumber(0);
  const visibleText = props.value || placeholder;
  const symbol = getCurrencySymbol(currency);
  const isPrefix = isCurrencySymbolPrefix(currency);
  const symbolScale = symbol.length > 2 ? LONG_SYMBOL_SCALE : 1;
  const { fittedFontSize, onLayout } = useFittedFontSize(
    variant,
    estimateTextWidth(`${visibleText} `) +
      estimateTextWidth(symbol) * symbolScale,
  );

  const symbolText = (
    <Text
      aria-hidden
      variant={variant}
      fittedFontSize={fittedFontSize * symbolScale}
      color={
        SYMBOL_COLORS[props.isOnHero ? 'hero' : 'surface'][
          props.value ? 'filled' : 'empty'
        ]
      }
      style={styles.symbol}
    >
      {symbol}
    </Text>
  );

  return (
    <Row flex={1} gap="xs" onLayout={onLayout}>
      {isPrefix && symbolText}
      <TextInput
        inputMode="decimal"
        autoCorrect={false}
        placeholder={placeholder}
        variant={variant}
        fittedFontSize={fittedFontSize}
        {...props}
      />
      {!isPrefix && (
        // An invisible copy of the text positions the symbol, so the input keeps its full width.
        <Row aria-hidden gap="sm" style={styles.overlay}>
          <Text
            variant={variant}
            fittedFontSize={fittedFontSize}
            style={styles.spacer}
          >
            {visibleText}
          </Text>
          {symbolText}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // iOS does not centre text in a line shorter than its font, which would lift the symbol.
  symbol: { flexShrink: 0, lineHeight: undefined },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  spacer: { opacity: 0 },
});
