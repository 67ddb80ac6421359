import CameraOff from 'lucide-react-native/icons/camera-off';
import History from 'lucide-react-native/icons/history';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/BackHeader';
import { appConfig } from '../../config/appConfig';
import { HeroCard } from '../../ui/HeroCard';
import { Illustration } from '../../ui/Illustration';
import { ListGroup } from '../../ui/ListGroup';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { CrashReportSection } from './CrashReportSection';
import { DeleteDataButton } from './DeleteDataButton';
import { PrivacyFact } from './PrivacyFact';

const FACT_GROUPS = [
  {
    id: 'stored',
    facts: [
      { key: 'stored.profile', icon: Wallet },
      { key: 'stored.activity', icon: History },
      { key: 'stored.photos', icon: CameraOff },
    ],
  },
  {
    id: 'sent',
    facts: [
      { key: 'sent.rates', icon: RefreshCw },
      { key: 'sent.purchases', icon: ShoppingBag },
      { key: 'sent.sharing', icon: Share2 },
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const ratesHost = new URL(appConfig.ratesUrl).hostname;

  return (
    <Screen header={<BackHeader title={t('privacy.title')} />}>
      <HeroCard gap="sm">
        <Row justify="between">
          <Text variant="subtitle" color="onHero">
            {t('privacy.headline')}
          </Text>
          <Illustration name="locked" size={56} />
        </Row>
        <Text color="onHeroSecondary">{t('privacy.summary')}</Text>
      </HeroCard>
      {FACT_GROUPS.map(({ id, facts }) => (
        <ListGroup key={id} title={t(`privacy.${id}.title`)}>
          {facts.map(({ key, icon }) => (
            <PrivacyFact
              key={key}
              icon={icon}
              title={t(`privacy.${key}.title`)}
              detail={t(`privacy.${key}.detail`, { host: ratesHost })}
            />
          ))}
        </ListGroup>
      ))}
      <CrashReportSection />
      <DeleteDataButton />
    </Screen>
  );
}
