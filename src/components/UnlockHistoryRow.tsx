import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../navigation/routes';
import { IllustrationTile } from '../ui/IllustrationTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Ends a list that the free limit has shortened. `message` says what is hidden. */
export function UnlockHistoryRow({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={<IllustrationTile name="locked" tone="warning" />}
        title={t('history.unlock.title')}
        subtitle={message}
        onPress={() => navigation.navigate('Paywall', { reason: 'history' })}
      />
    </ListGroup>
  );
}
