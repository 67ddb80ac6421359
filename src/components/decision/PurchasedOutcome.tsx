import { useTranslation } from 'react-i18next';
import { OutcomeCard } from './OutcomeCard';

export function PurchasedOutcome({ onUndo }: { onUndo: () => void }) {
  const { t } = useTranslation();
  return (
    <OutcomeCard
      illustration="shopping_bags"
      tone="primary"
      title={t('decision.purchased.title')}
      message={t('decision.purchased.message')}
      onUndo={onUndo}
    />
  );
}
