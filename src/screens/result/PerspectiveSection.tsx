import Receipt from 'lucide-react-native/icons/receipt';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Calculation } from '../../domain/calculation/Calculation';
import {
  calculateDisposableMinutes,
  calculateSalaryShare,
} from '../../domain/calculation/perspective';
import { calculateGoalShare } from '../../domain/goal/priceAgainstGoal';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../i18n/useFormatter';
import { ListGroup } from '../../ui/ListGroup';
import { PerspectiveRow } from './perspective/PerspectiveRow';
import { RecurrenceRow } from './perspective/RecurrenceRow';
import { UseCountRow } from './perspective/UseCountRow';

export function PerspectiveSection({
  calculation,
}: {
  calculation: Calculation;
}) {
  const { t, formatNumber, formatPercent, formatWorkTime } = useFormatter();
  const goal = useAppStore(state => state.savingsGoal);
  const isOwnPrice = calculation.source !== 'challenge';
  const salaryShare = calculateSalaryShare(calculation);
  const disposableMinutes = calculateDisposableMinutes(calculation);
  const goalShare =
    goal && isOwnPrice ? calculateGoalShare(calculation, goal) : undefined;

  return (
    <ListGroup>
      {salaryShare > 1 ? (
        <PerspectiveRow
          icon={Wallet}
          label={t('decision.perspective.salaryMonths')}
          value={formatNumber(salaryShare, 1)}
        />
      ) : (
        <PerspectiveRow
          icon={Wallet}
          label={t('decision.perspective.salaryShare')}
          value={formatPercent(salaryShare)}
        />
      )}
      {disposableMinutes !== undefined && (
        <PerspectiveRow
          icon={Receipt}
          label={t('decision.perspective.afterBills')}
          value={formatWorkTime(disposableMinutes, calculation.profileSnapshot)}
        />
      )}
      {goalShare !== undefined && (
        <PerspectiveRow
          icon={Target}
          label={t('decision.perspective.goalShare')}
          value={
            goalShare < 1
              ? formatPercent(goalShare)
              : t('decision.perspective.goalCovered')
          }
        />
      )}
      {isOwnPrice && <RecurrenceRow calculation={calculation} />}
      {isOwnPrice && <UseCountRow calculation={calculation} />}
    </ListGroup>
  );
}
