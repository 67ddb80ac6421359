import { useMemo } from 'react';
import { getGoalIllustration } from '../../components/goal/goalIllustrations';
import { GoalProgressBar } from '../../components/goal/GoalProgressBar';
import { sumSkippedMinutes } from '../../domain/stats/sumSkippedMinutes';
import { getMonthRange } from '../../domain/stats/TimeRange';
import { useAppStore } from '../../hooks/useAppStore';
import { useFocusedCalculations } from '../../hooks/useFocusedCalculations';
import { useToday } from '../../hooks/useToday';
import { useFormatter } from '../../i18n/useFormatter';
import { useRootNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { FittedText } from '../../ui/FittedText';
import { Illustration } from '../../ui/Illustration';
import { IllustrationTile } from '../../ui/IllustrationTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function SavingsCard() {
  const { t, formatHours } = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();
  const calculations = useFocusedCalculations();
  const goal = useAppStore(state => state.savingsGoal);
  const monthMinutes = useMemo(
    () => sumSkippedMinutes(calculations, getMonthRange(today)),
    [calculations, today],
  );
  const openSavings = () => navigation.navigate('Savings');

  if (monthMinutes === 0 && !goal) {
    return (
      <ListGroup>
        <ListRow
          leading={
            <IllustrationTile name="hourglass_not_done" tone="success" />
          }
          title={t('savings.card.emptyTitle')}
          subtitle={t('savings.card.emptyMessage')}
          onPress={openSavings}
        />
      </ListGroup>
    );
  }
  return (
    <Card gap="sm" onPress={openSavings}>
      <Row>
        <Stack flex={1} gap="xs">
          <Text variant="caption" color="textSecondary">
            {t('savings.card.title')}
          </Text>
          <FittedText>{formatHours(monthMinutes)}</FittedText>
        </Stack>
        <Illustration
          name={goal ? getGoalIllustration(goal) : 'hourglass_not_done'}
          size={44}
        />
      </Row>
      {goal ? (
        <GoalProgressBar goal={goal} />
      ) : (
        <Text variant="caption" color="primary">
          {t('savings.card.emptyMessage')}
        </Text>
      )}
    </Card>
  );
}
