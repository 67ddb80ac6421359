import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getMinorUnits } from '../../data/currencies';
import type { Calculation } from '../../domain/calculation/Calculation';
import { findContribution } from '../../domain/goal/findContribution';
import { suggestContributionAmount } from '../../domain/goal/priceAgainstGoal';
import type { SavingsGoal } from '../../domain/goal/SavingsGoal';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions } from '../../hooks/useAppStore';
import { useFormatter } from '../../i18n/useFormatter';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useHaptics } from '../../ui/useHaptics';
import { FormSheet } from '../FormSheet';
import { ContributionForm } from './ContributionForm';
import { GoalProgressBar } from './GoalProgressBar';

interface SkipContributionProps {
  calculation: Calculation;
  goal: SavingsGoal;
}

/** Offers a skipped price to the goal. The amount can be changed before and after it is added. */
export function SkipContribution({ calculation, goal }: SkipContributionProps) {
  const { t, formatMoney } = useFormatter();
  const { addGoalContribution } = useAppActions();
  const { playHapticEffect } = useHaptics();
  const runAction = useActionRunner();
  const [isEditing, setIsEditing] = useState(false);
  const contribution = findContribution(goal, calculation.id);
  const suggestedAmount = suggestContributionAmount(
    calculation,
    goal,
    getMinorUnits(goal.currency),
  );
  const amount = contribution?.amount ?? suggestedAmount;
  const amountText =
    amount === undefined ? undefined : formatMoney(amount, goal.currency);
  const openForm = () => setIsEditing(true);
  const closeForm = () => setIsEditing(false);

  function addSuggestedAmount() {
    if (suggestedAmount === undefined) {
      openForm();
      return;
    }
    runAction(async () => {
      await addGoalContribution({
        amount: suggestedAmount,
        calculationId: calculation.id,
      });
      playHapticEffect('success');
    });
  }

  return (
    <>
      <GoalProgressBar goal={goal} />
      {contribution ? (
        <Row gap="sm">
          <Icon icon={CircleCheck} color="success" />
          <Text variant="label" style={styles.confirmation}>
            {t('savings.contribution.added', { amount: amountText })}
          </Text>
          <IconButton
            icon={Pencil}
            label={t('savings.contribution.edit')}
            onPress={openForm}
          />
        </Row>
      ) : (
        <Row canWrap gap="sm">
          {amountText !== undefined && (
            <Button
              isCompact
              variant="secondary"
              icon={Pencil}
              label={amountText}
              aria-label={t('savings.contribution.editAmount', {
                amount: amountText,
              })}
              onPress={openForm}
              style={styles.amountButton}
            />
          )}
          <Button
            isCompact
            label={t('savings.contribution.add')}
            onPress={addSuggestedAmount}
            style={styles.addButton}
          />
        </Row>
      )}
      <FormSheet
        isOpen={isEditing}
        onClose={closeForm}
        title={t(
          contribution
            ? 'savings.contribution.edit'
            : 'savings.contribution.add',
        )}
      >
        <ContributionForm
          goal={goal}
          calculationId={calculation.id}
          initialAmount={amount}
          submitLabel={t(
            contribution ? 'common.save' : 'savings.contribution.add',
          )}
          onSaved={closeForm}
        />
      </FormSheet>
    </>
  );
}

const styles = StyleSheet.create({
  confirmation: { flex: 1 },
  amountButton: { flexGrow: 1 },
  addButton: { flexGrow: 4 },
});
