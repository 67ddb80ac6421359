import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalProgressBar } from '../../../components/goal/GoalProgressBar';
import type { SavingsGoal } from '../../../domain/goal/SavingsGoal';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ListGroup } from '../../../ui/ListGroup';
import { Notice } from '../../../ui/Notice';
import { ContributionRow } from './ContributionRow';

const PAGE_SIZE = 20;

/** Newest first, one page at a time. */
export function ContributionList({ goal }: { goal: SavingsGoal }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { contributions, currency } = goal;

  return (
    <>
      <Card>
        <GoalProgressBar goal={goal} />
      </Card>
      {contributions.length === 0 ? (
        <Notice message={t('savings.contribution.empty')} />
      ) : (
        <ListGroup>
          {contributions
            .slice(-visibleCount)
            .reverse()
            .map(contribution => (
              <ContributionRow
                key={contribution.id}
                contribution={contribution}
                currency={currency}
              />
            ))}
        </ListGroup>
      )}
      {contributions.length > visibleCount && (
        <Button
          variant="text"
          label={t('savings.contribution.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
