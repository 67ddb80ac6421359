import { StyleSheet } from 'react-native';
import { getGoalProgress } from '../../domain/goal/getGoalProgress';
import { isGoalComplete } from '../../domain/goal/isGoalComplete';
import type { SavingsGoal } from '../../domain/goal/SavingsGoal';
import { useFormatter } from '../../i18n/useFormatter';
import { Badge } from '../../ui/Badge';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { formatGoalProgress } from './formatGoalProgress';

export function GoalProgressBar({ goal }: { goal: SavingsGoal }) {
  const formatter = useFormatter();
  const isComplete = isGoalComplete(goal);

  return (
    <Stack gap="sm">
      <ProgressBar
        fraction={isComplete ? 1 : getGoalProgress(goal).savedFraction}
      />
      <Row canWrap justify="between" style={styles.captions}>
        <Text variant="caption" color="textSecondary">
          {goal.name}
        </Text>
        {isComplete ? (
          <Badge
            tone="success"
            label={formatter.t(`savings.goal.completed.${goal.kind}`)}
          />
        ) : (
          <Text variant="caption" color="textSecondary">
            {formatGoalProgress(goal, formatter)}
          </Text>
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  captions: { rowGap: 2 },
});
