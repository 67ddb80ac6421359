import { StyleSheet } from 'react-native';
import type { Calculation } from '../../domain/calculation/Calculation';
import { findContribution } from '../../domain/goal/findContribution';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions, useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../i18n/useFormatter';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/**
 * The contribution of an entry that is no longer skipped. The money may really have been put
 * aside, so only the user removes it.
 */
export function RetainedContributionCard({
  calculation,
}: {
  calculation: Calculation;
}) {
  const { t, formatMoney } = useFormatter();
  const goal = useAppStore(state => state.savingsGoal);
  const { removeGoalContribution } = useAppActions();
  const runAction = useActionRunner();
  const contribution = goal && findContribution(goal, calculation.id);
  if (!contribution || calculation.decision === 'skipped') {
    return null;
  }

  return (
    <Card tone="neutral">
      <Row canWrap>
        <Text variant="caption" style={styles.message}>
          {t('savings.contribution.retained', {
            amount: formatMoney(contribution.amount, goal.currency),
          })}
        </Text>
        <Button
          isCompact
          variant="secondary"
          label={t('savings.contribution.withdraw')}
          onPress={() =>
            runAction(() => removeGoalContribution(contribution.id))
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, flexShrink: 0, flexBasis: '50%' },
});
