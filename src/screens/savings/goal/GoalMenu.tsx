import CircleCheck from 'lucide-react-native/icons/circle-check';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { getGoalProgress } from '../../../domain/goal/getGoalProgress';
import type { SavingsGoal } from '../../../domain/goal/SavingsGoal';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppActions } from '../../../hooks/useAppStore';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { useHaptics } from '../../../ui/useHaptics';
import type { GoalOverlay } from './GoalOverlay';

interface GoalMenuProps {
  goal: SavingsGoal;
  onOpen: (overlay: GoalOverlay) => void;
  onClose: () => void;
}

export function GoalMenu({ goal, onOpen, onClose }: GoalMenuProps) {
  const { t } = useTranslation();
  const { completeGoal, reopenGoal } = useAppActions();
  const { playHapticEffect } = useHaptics();
  const runAction = useActionRunner();
  const isBelowTarget = getGoalProgress(goal).remainingAmount > 0;

  async function toggleCompletion() {
    if (goal.completedAt) {
      await reopenGoal();
    } else {
      await completeGoal();
      playHapticEffect('success');
    }
    onClose();
  }

  return (
    <ListGroup>
      <ListRow
        icon={Pencil}
        title={t('savings.goal.edit')}
        onPress={() => onOpen('edit')}
      />
      {goal.contributions.length > 0 && (
        <ListRow
          icon={List}
          title={t('savings.contribution.list')}
          onPress={() => onOpen('contributions')}
        />
      )}
      {isBelowTarget && (
        <ListRow
          icon={goal.completedAt ? Undo2 : CircleCheck}
          title={t(
            goal.completedAt ? 'savings.goal.reopen' : 'savings.goal.complete',
          )}
          trailing={null}
          onPress={() => runAction(toggleCompletion)}
        />
      )}
      <ListRow
        isDestructive
        icon={Trash2}
        title={t('savings.goal.remove')}
        trailing={null}
        onPress={() => onOpen('remove')}
      />
    </ListGroup>
  );
}
