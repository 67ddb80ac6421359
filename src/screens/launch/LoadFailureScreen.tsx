import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDialog } from '../../components/DeleteDialog';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions } from '../../hooks/useAppStore';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';

/** Offers a reset only after a retry has failed too. */
export function LoadFailureScreen() {
  const { t } = useTranslation();
  const { hydrate, resetUnreadableData } = useAppActions();
  const runAction = useActionRunner();
  const [hasRetried, setHasRetried] = useState(false);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  async function retryLoad() {
    await hydrate();
    setHasRetried(true);
  }

  return (
    <Screen>
      <StateMessage
        illustration="card_file_box"
        tone="warning"
        title={t('app.loadFailure.title')}
        message={t(
          hasRetried
            ? 'app.loadFailure.retriedMessage'
            : 'app.loadFailure.message',
        )}
      >
        <Button
          label={t('common.retry')}
          onPress={() => runAction(retryLoad)}
        />
        {hasRetried && (
          <Button
            variant="text"
            label={t('app.loadFailure.reset')}
            onPress={() => setIsConfirmingReset(true)}
          />
        )}
      </StateMessage>
      <DeleteDialog
        isOpen={isConfirmingReset}
        title={t('app.loadFailure.resetTitle')}
        message={t('app.loadFailure.resetMessage')}
        onDelete={resetUnreadableData}
        onClose={() => setIsConfirmingReset(false)}
      />
    </Screen>
  );
}
