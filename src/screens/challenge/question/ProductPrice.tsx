import { StyleSheet } from 'react-native';
import type { ChallengeItem } from '../../../data/challengeItems';
import type { Money } from '../../../domain/rates/convertMoney';
import { useFormatter } from '../../../i18n/useFormatter';
import { FittedText } from '../../../ui/FittedText';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';

/** From this amount on, the decimals of a converted price would be false precision. */
const MIN_ROUNDED_AMOUNT = 100;

interface ProductPriceProps {
  item: ChallengeItem;
  convertedPrice: Money;
  isCompact?: boolean;
}

export function ProductPrice({
  item,
  convertedPrice: { amount, currency },
  isCompact,
}: ProductPriceProps) {
  const { t, formatMoney, formatYear } = useFormatter();
  const align = isCompact ? 'start' : 'center';
  const isConverted = currency !== item.currency;
  const originalText = formatMoney(item.price, item.currency);
  const roundedAmount =
    amount < MIN_ROUNDED_AMOUNT ? amount : Math.round(amount);

  return (
    <>
      <FittedText
        variant={isCompact ? 'title' : 'displaySmall'}
        color="onHero"
        align={align}
      >
        {isConverted
          ? t('challenge.convertedPrice', {
              price: formatMoney(roundedAmount, currency),
            })
          : originalText}
      </FittedText>
      <Row canWrap gap="sm" justify={align} style={styles.details}>
        {isConverted && (
          <Text variant="captionStrong" color="onHero">
            {originalText}
          </Text>
        )}
        <Text variant="caption" color="onHeroSecondary" align={align}>
          {t(`challenge.priceKind.${item.priceKind}`, {
            year: formatYear(item.year),
          })}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  details: { rowGap: 0 },
});
