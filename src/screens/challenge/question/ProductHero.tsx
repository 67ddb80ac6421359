import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ChallengeItem } from '../../../data/challengeItems';
import { getChallengeName } from '../../../domain/challenge/getChallengeName';
import type { Money } from '../../../domain/rates/convertMoney';
import { useFormatter } from '../../../i18n/useFormatter';
import { Badge } from '../../../ui/Badge';
import { HeroCard } from '../../../ui/HeroCard';
import { Illustration } from '../../../ui/Illustration';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useIsHeroCompact } from '../useIsHeroCompact';
import { ProductPrice } from './ProductPrice';

const ILLUSTRATION_HEIGHT_FRACTIONS = { compact: 0.085, tall: 0.12 };

interface ProductHeroProps {
  item: ChallengeItem;
  convertedPrice: Money;
}

export function ProductHero({ item, convertedPrice }: ProductHeroProps) {
  const { t, language } = useFormatter();
  const isCompact = useIsHeroCompact();
  const { height } = useWindowDimensions();
  const name = getChallengeName(item, language);
  const categoryName = t(`categories.${item.category}`);

  if (isCompact) {
    return (
      <HeroCard
        accessible
        gap="none"
        justify="center"
        style={[styles.card, styles.compactCard]}
      >
        <Row>
          <Stack flex={1} gap="none">
            <Text variant="badge" color="heroAction">
              {categoryName}
            </Text>
            <Text variant="bodyStrong" color="onHero">
              {name}
            </Text>
          </Stack>
          <Illustration
            name={item.illustration}
            size={Math.round(height * ILLUSTRATION_HEIGHT_FRACTIONS.compact)}
          />
        </Row>
        <ProductPrice isCompact item={item} convertedPrice={convertedPrice} />
      </HeroCard>
    );
  }
  return (
    <HeroCard accessible gap="sm" justify="center" style={styles.card}>
      <Stack align="center" gap="sm">
        <Badge isLarge tone="hero" label={categoryName} />
        <Illustration
          name={item.illustration}
          size={Math.round(height * ILLUSTRATION_HEIGHT_FRACTIONS.tall)}
        />
      </Stack>
      <Stack gap="none">
        <Text variant="subtitle" color="onHero" align="center">
          {name}
        </Text>
        <ProductPrice item={item} convertedPrice={convertedPrice} />
      </Stack>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  compactCard: { paddingVertical: SPACING.md },
});
