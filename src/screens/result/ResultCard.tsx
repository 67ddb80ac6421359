import { StyleSheet } from 'react-native';
import { WorkTimeFigure } from '../../components/WorkTimeFigure';
import type { Calculation } from '../../domain/calculation/Calculation';
import { toLocalDate } from '../../domain/dates/LocalDate';
import { toWorkTime } from '../../domain/workTime/WorkTime';
import { formatStaleRatesNote } from '../../i18n/formatStaleRatesNote';
import { useFormatter } from '../../i18n/useFormatter';
import { FittedText } from '../../ui/FittedText';
import { HeroCard } from '../../ui/HeroCard';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { EntryNameButton } from './EntryNameButton';
import { WorkTimeGrid } from './WorkTimeGrid';

export function ResultCard({ calculation }: { calculation: Calculation }) {
  const formatter = useFormatter();
  const { t, formatMoney, formatHours, formatHoursAndMinutes } = formatter;
  const {
    price,
    currency,
    priceInProfileCurrency,
    minutes,
    profileSnapshot,
    rateDate,
    createdAt,
  } = calculation;
  const { unit } = toWorkTime(minutes, profileSnapshot);
  const staleRatesNote = formatStaleRatesNote(
    rateDate,
    toLocalDate(createdAt),
    formatter,
  );

  return (
    <HeroCard gap="md">
      <Row canWrap gap="sm" justify="between">
        <EntryNameButton calculation={calculation} />
        <Stack gap="none" align="end" style={styles.price}>
          <FittedText testID="result-price" color="onHero" align="end">
            {formatMoney(price, currency)}
          </FittedText>
          {currency !== profileSnapshot.currency && (
            <Text variant="caption" color="onHeroSecondary">
              {`≈ ${formatMoney(priceInProfileCurrency, profileSnapshot.currency)}`}
            </Text>
          )}
        </Stack>
      </Row>

      <Stack gap="none">
        <WorkTimeFigure
          testID="result-work-time"
          minutes={minutes}
          schedule={profileSnapshot}
        />
        {unit !== 'minutes' && (
          <Text color="onHeroSecondary">
            {t('result.ofYourWork', {
              duration:
                unit === 'hours'
                  ? formatHoursAndMinutes(minutes)
                  : formatHours(minutes),
            })}
          </Text>
        )}
      </Stack>

      <WorkTimeGrid minutes={minutes} schedule={profileSnapshot} />
      {staleRatesNote ? (
        <Text variant="caption" color="heroAccent">
          {staleRatesNote}
        </Text>
      ) : null}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  price: { maxWidth: '100%', flexGrow: 1 },
});
