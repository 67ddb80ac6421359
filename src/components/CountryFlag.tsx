import { Text } from '../ui/Text';

/** A flag emoji is the country code written in regional indicator symbols, which start at U+1F1E6. */
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export function CountryFlag({
  country,
  size = 23,
}: {
  country: string;
  size?: number;
}) {
  const codePoints = [...country].map(
    letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
  );
  return (
    <Text aria-hidden script="latin" fittedFontSize={size}>
      {String.fromCodePoint(...codePoints)}
    </Text>
  );
}
