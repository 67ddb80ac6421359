import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/BackHeader';
import { NewGoalSheet } from '../../components/goal/NewGoalSheet';
import { useAppStore } from '../../hooks/useAppStore';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { GoalCard } from './goal/GoalCard';
import type { GoalOverlay } from './goal/GoalOverlay';
import { GoalOverlays } from './goal/GoalOverlays';
import { SavingsList } from './SavingsList';

export function SavingsScreen() {
  const { t } = useTranslation();
  const goal = useAppStore(state => state.savingsGoal);
  const [overlay, setOverlay] = useState<GoalOverlay>();
  const closeOverlay = () => setOverlay(undefined);

  const header = (
    <BackHeader
      title={t('savings.title')}
      actions={
        goal && (
          <IconButton
            icon={Ellipsis}
            label={t('savings.goal.options')}
            onPress={() => setOverlay('menu')}
          />
        )
      }
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <SavingsList goalCard={<GoalCard goal={goal} onOpen={setOverlay} />} />
      <NewGoalSheet isOpen={overlay === 'create'} onClose={closeOverlay} />
      {goal && (
        <GoalOverlays
          goal={goal}
          overlay={overlay}
          onOpen={setOverlay}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}
