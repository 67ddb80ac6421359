import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../navigation/routes';
import { Button } from '../ui/Button';
import type { IllustrationName } from '../ui/illustrations';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';
import { TabHeader } from '../ui/TabHeader';

interface EmptyTabScreenProps {
  tab: 'history' | 'stats';
  illustration: IllustrationName;
}

/** What a tab shows while no entry exists. */
export function EmptyTabScreen({ tab, illustration }: EmptyTabScreenProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen hasTabBar header={<TabHeader title={t(`tabs.${tab}`)} />}>
      <StateMessage
        illustration={illustration}
        title={t(`${tab}.empty.title`)}
        message={t(`${tab}.empty.message`)}
      >
        <Button
          label={t('common.convert')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
        />
      </StateMessage>
    </Screen>
  );
}
