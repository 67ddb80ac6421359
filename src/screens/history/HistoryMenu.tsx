import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { ClearHistoryDialog } from './ClearHistoryDialog';

export function HistoryMenu() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [overlay, setOverlay] = useState<'none' | 'menu' | 'confirmation'>(
    'none',
  );

  function closeOverlay() {
    setOverlay('none');
  }

  function openSavings() {
    closeOverlay();
    navigation.navigate('Savings');
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('history.menu')}
        onPress={() => setOverlay('menu')}
      />
      <Sheet
        isOpen={overlay === 'menu'}
        title={t('history.menu')}
        onClose={closeOverlay}
      >
        <ListGroup>
          <ListRow
            icon={PiggyBank}
            title={t('stats.timeKept.title')}
            onPress={openSavings}
          />
          <ListRow
            isDestructive
            icon={Trash2}
            title={t('history.clear.action')}
            trailing={null}
            onPress={() => setOverlay('confirmation')}
          />
        </ListGroup>
      </Sheet>
      {overlay === 'confirmation' && (
        <ClearHistoryDialog onClose={closeOverlay} />
      )}
    </>
  );
}
