import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { StateMessage } from '../../ui/StateMessage';

export function NoSkipsMessage() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <StateMessage
      illustration="hourglass_not_done"
      tone="success"
      title={t('savings.empty.title')}
      message={t('savings.empty.message')}
    >
      <Button
        variant="tonal"
        label={t('common.convert')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </StateMessage>
  );
}
