import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Calculation } from '../../domain/calculation/Calculation';
import { findContribution } from '../../domain/goal/findContribution';
import { isGoalComplete } from '../../domain/goal/isGoalComplete';
import { useAppStore } from '../../hooks/useAppStore';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { NewGoalSheet } from './NewGoalSheet';
import { SkipContribution } from './SkipContribution';

/** Follows a skip: "Add to goal", or an invitation to set a goal when none is open. */
export function GoalOffer({ calculation }: { calculation: Calculation }) {
  const { t } = useTranslation();
  const goal = useAppStore(state => state.savingsGoal);
  const [isCreatingGoal, setIsCreatingGoal] = useState(false);

  return (
    <>
      {goal &&
      (!isGoalComplete(goal) || findContribution(goal, calculation.id)) ? (
        <SkipContribution calculation={calculation} goal={goal} />
      ) : (
        <>
          <Text variant="caption" color="textSecondary">
            {t('savings.invitation.message')}
          </Text>
          <Button
            isCompact
            variant="tonal"
            icon={Target}
            label={t(goal ? 'savings.goal.createNext' : 'savings.goal.create')}
            onPress={() => setIsCreatingGoal(true)}
          />
        </>
      )}
      <NewGoalSheet
        isOpen={isCreatingGoal}
        onClose={() => setIsCreatingGoal(false)}
      />
    </>
  );
}
