import { countAdjacentPlayedDays } from '../../../domain/challenge/countAdjacentPlayedDays';
import { addDays, type LocalDate } from '../../../domain/dates/LocalDate';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../i18n/useFormatter';
import { Card } from '../../../ui/Card';
import { createThemedStyles } from '../../../ui/createThemedStyles';
import { Illustration } from '../../../ui/Illustration';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { RADII } from '../../../ui/tokens';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

export function RecentDaysCard({ today }: { today: LocalDate }) {
  const { t, formatDate } = useFormatter();
  const styles = useStyles();
  const attempts = useAppStore(state => state.challengeAttempts);
  const progress = useAppStore(state => state.progress);
  const days = DAY_OFFSETS.map(offset => {
    const date = addDays(today, offset);
    const { isDatePlayed } = countAdjacentPlayedDays(date, attempts, progress);
    return { date, isDatePlayed, isToday: offset === 0 };
  });

  return (
    <Card padding="md">
      <Row gap="xs">
        {days.map(({ date, isDatePlayed, isToday }) => (
          <Stack
            key={date}
            accessible
            role="img"
            aria-label={t(
              `challenge.day.${isDatePlayed ? 'played' : 'notPlayed'}`,
              { date: formatDate(date, 'weekdayDayMonth') },
            )}
            flex={1}
            align="center"
            gap="xs"
          >
            <Stack
              align="center"
              justify="center"
              style={[
                styles.marker,
                isDatePlayed && styles.playedMarker,
                isToday && styles.todayMarker,
              ]}
            >
              {isDatePlayed && <Illustration name="fire" size={20} />}
            </Stack>
            <Text
              variant={isToday ? 'captionStrong' : 'caption'}
              color={isToday ? 'text' : 'textSecondary'}
            >
              {formatDate(date, 'narrowWeekday')}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    width: 34,
    height: 34,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  playedMarker: { backgroundColor: colors.warningContainer },
  todayMarker: { borderWidth: 2, borderColor: colors.heroAccent },
}));
