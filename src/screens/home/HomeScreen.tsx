import Settings from 'lucide-react-native/icons/settings';
import { AdBanner } from '../../components/AdBanner';
import { StreakPill } from '../../components/StreakPill';
import { calculateHourlyRate } from '../../domain/profile/calculateHourlyRate';
import { useProfile } from '../../hooks/useAppStore';
import { useFormatter } from '../../i18n/useFormatter';
import { useRootNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { ChallengeCard } from './ChallengeCard';
import { ConverterCard } from './ConverterCard';
import { DueDecisionCard } from './DueDecisionCard';
import { SavingsCard } from './SavingsCard';

/** The height from the price input to the bottom of Convert, which must stay above the keyboard. */
const CONVERT_BUTTON_OFFSET = 120;

export function HomeScreen() {
  const { t, formatMoney } = useFormatter();
  const navigation = useRootNavigation();
  const profile = useProfile();

  const header = (
    <TabHeader
      title="Hourtag"
      subtitle={t('home.hourlyRate', {
        amount: formatMoney(calculateHourlyRate(profile), profile.currency),
      })}
      actions={
        <>
          <StreakPill />
          <IconButton
            icon={Settings}
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );

  return (
    <Screen hasTabBar header={header} keyboardOffset={CONVERT_BUTTON_OFFSET}>
      <ConverterCard />
      <DueDecisionCard />
      <ChallengeCard />
      <SavingsCard />
      <AdBanner placement="home" />
    </Screen>
  );
}
