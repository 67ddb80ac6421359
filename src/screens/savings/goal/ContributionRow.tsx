import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { DeleteDialog } from '../../../components/DeleteDialog';
import { describeCalculation } from '../../../components/describeCalculation';
import { toLocalDate } from '../../../domain/dates/LocalDate';
import type { GoalContribution } from '../../../domain/goal/SavingsGoal';
import { useAppActions, useAppStore } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useToday';
import { useFormatter } from '../../../i18n/useFormatter';
import { IconButton } from '../../../ui/IconButton';
import { IllustrationTile } from '../../../ui/IllustrationTile';
import { ListRow } from '../../../ui/ListRow';

interface ContributionRowProps {
  contribution: GoalContribution;
  currency: string;
}

export function ContributionRow({
  contribution,
  currency,
}: ContributionRowProps) {
  const { t, language, formatMoney, formatRelativeDate } = useFormatter();
  const { removeGoalContribution } = useAppActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const { amount, calculationId, createdAt } = contribution;
  const calculation = useAppStore(state =>
    state.calculations.find(({ id }) => id === calculationId),
  );

  const description = calculation && describeCalculation(calculation, language);
  const sourceName =
    description?.name ??
    t(
      calculationId
        ? 'savings.contribution.fromSkip'
        : 'savings.contribution.direct',
    );
  const dateText = formatRelativeDate(toLocalDate(createdAt), useToday());
  const amountText = formatMoney(amount, currency);

  return (
    <>
      <ListRow
        leading={
          <IllustrationTile name={description?.illustration ?? 'coin'} />
        }
        title={amountText}
        subtitle={`${dateText} · ${sourceName}`}
        trailing={
          <IconButton
            variant="plain"
            icon={Trash2}
            label={t('savings.contribution.remove', { amount: amountText })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <DeleteDialog
        isOpen={isConfirming}
        title={t('savings.contribution.removeTitle')}
        message={t('savings.contribution.removeMessage', {
          amount: amountText,
        })}
        verb="remove"
        onDelete={() => removeGoalContribution(contribution.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
