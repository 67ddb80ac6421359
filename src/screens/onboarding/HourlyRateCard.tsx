import {
  CATALOG_ITEMS,
  type ProductCatalogItem,
} from '../../data/catalogItems';
import { estimateCatalogPrices } from '../../data/estimateCatalogPrices';
import { calculateHourlyRate } from '../../domain/profile/calculateHourlyRate';
import type { ProfileSnapshot } from '../../domain/profile/Profile';
import { calculateWorkMinutes } from '../../domain/workTime/calculateWorkMinutes';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../i18n/useFormatter';
import { FittedText } from '../../ui/FittedText';
import { HeroCard } from '../../ui/HeroCard';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SampleProductTile } from './SampleProductTile';

const SAMPLE_ITEM_IDS = ['coffee', 'shoes', 'mobile_phone'];
const SAMPLE_ITEMS = CATALOG_ITEMS.filter(item =>
  SAMPLE_ITEM_IDS.includes(item.id),
).sort((first, second) => first.medianPrice - second.medianPrice);

interface HourlyRateCardProps {
  country: string;
  /** Absent while the form is incomplete. */
  preview: ProfileSnapshot | undefined;
}

/** The live hourly rate, and the work time of three products at the prices of `country`. */
export function HourlyRateCard({ country, preview }: HourlyRateCardProps) {
  const { t, formatMoney, getWorkTimeParts } = useFormatter();
  const rateCache = useAppStore(state => state.rateCache);

  function estimateWorkTime(
    item: ProductCatalogItem,
    profile: ProfileSnapshot,
  ) {
    const { median } = estimateCatalogPrices(
      item,
      { country, currency: profile.currency },
      rateCache,
    );
    return getWorkTimeParts(
      calculateWorkMinutes(median, calculateHourlyRate(profile)),
      profile,
    );
  }

  return (
    <HeroCard>
      {preview ? (
        <Stack accessible gap="none">
          <Text variant="caption" color="onHeroSecondary">
            {t('settings.hourlyRate')}
          </Text>
          <FittedText variant="displaySmall" color="heroAccent">
            {formatMoney(calculateHourlyRate(preview), preview.currency)}
          </FittedText>
        </Stack>
      ) : (
        <Text color="onHeroSecondary">{t('onboarding.pay.previewEmpty')}</Text>
      )}
      <Row gap="sm" align="stretch">
        {SAMPLE_ITEMS.map(item => (
          <SampleProductTile
            key={item.id}
            item={item}
            workTime={preview && estimateWorkTime(item, preview)}
          />
        ))}
      </Row>
    </HeroCard>
  );
}
