import CreditCard from 'lucide-react-native/icons/credit-card';
import Gem from 'lucide-react-native/icons/gem';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { appConfig } from '../../config/appConfig';
import { useAppStore } from '../../hooks/useAppStore';
import {
  BILLING_OUTCOME_TONES,
  useBillingRequest,
} from '../../hooks/useBillingRequest';
import { useUrlOpener } from '../../hooks/useUrlOpener';
import { useRootNavigation } from '../../navigation/routes';
import { Badge } from '../../ui/Badge';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Spinner } from '../../ui/Spinner';
import { useToast } from '../../ui/useToast';

export function PremiumSection() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openUrl = useUrlOpener();
  const { showToast } = useToast();
  const { premium, productId } = useAppStore(state => state.entitlement);
  const isSubscriber = premium && productId === appConfig.productIds.yearly;
  const { activeRequest, requestRestore } = useBillingRequest(outcomeType =>
    showToast({
      message: t(`premium.outcomes.${outcomeType}`),
      tone: BILLING_OUTCOME_TONES[outcomeType],
    }),
  );

  return (
    <ListGroup title={t('premium.status.title')}>
      {premium ? (
        <ListRow
          icon={Gem}
          title={t('premium.title')}
          subtitle={t(`premium.status.${isSubscriber ? 'yearly' : 'lifetime'}`)}
          trailing={<Badge tone="success" label={t('premium.status.active')} />}
        />
      ) : (
        <ListRow
          icon={Gem}
          title={t('premium.status.upgrade')}
          subtitle={t('premium.status.free')}
          onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
        />
      )}
      {isSubscriber && (
        <ListRow
          icon={CreditCard}
          title={t('premium.links.subscription')}
          onPress={() => openUrl(appConfig.subscriptionManagementUrl)}
        />
      )}
      <ListRow
        icon={RotateCcw}
        title={t('premium.status.restore')}
        trailing={activeRequest && <Spinner label={t('common.loading')} />}
        onPress={requestRestore}
      />
    </ListGroup>
  );
}
