import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import {
  BILLING_OUTCOME_TONES,
  type BillingOutcomeType,
} from '../../hooks/useBillingRequest';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';

export function OutcomeNotice({
  outcomeType,
}: {
  outcomeType: BillingOutcomeType;
}) {
  const { t } = useTranslation();
  const message = t(`premium.outcomes.${outcomeType}`);
  const tone = BILLING_OUTCOME_TONES[outcomeType];
  // Notice announces the danger tone itself.
  useAnnouncement(tone === 'danger' ? undefined : message);

  return (
    <Notice
      message={message}
      tone={tone}
      icon={outcomeType === 'pending' ? Hourglass : undefined}
    />
  );
}
