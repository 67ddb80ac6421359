import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions } from '../../hooks/useAppStore';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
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

  function resetData() {
    setIsConfirmingReset(false);
    runAction(resetUnreadableData);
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
      <ConfirmDialog
        isOpen={isConfirmingReset}
        isDestructive
        title={t('app.loadFailure.resetTitle')}
        message={t('app.loadFailure.resetMessage')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('common.cancel')}
        onConfirm={resetData}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </Screen>
  );
}
