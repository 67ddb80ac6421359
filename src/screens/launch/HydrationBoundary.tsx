import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppActions, useAppStore } from '../../hooks/useAppStore';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';
import { LoadFailureScreen } from './LoadFailureScreen';

/** Renders `children` once stored data has loaded and the user knows of any damage to it. */
export function HydrationBoundary({ children }: { children: ReactNode }) {
  const loadStatus = useAppStore(state => state.loadStatus);
  const hasDamagedData = useAppStore(state => state.hasDamagedData);

  switch (loadStatus) {
    case 'loading':
      // The splash screen is still visible.
      return null;
    case 'failed':
      return <LoadFailureScreen />;
    case 'newerVersion':
      return <NewerVersionScreen />;
    case 'loaded':
      return hasDamagedData ? <DamagedDataScreen /> : children;
  }
}

function NewerVersionScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage
        illustration="rocket"
        title={t('app.newerVersion.title')}
        message={t('app.newerVersion.message')}
      />
    </Screen>
  );
}

function DamagedDataScreen() {
  const { t } = useTranslation();
  const { dismissDamageNotice } = useAppActions();
  const hasProfile = useAppStore(state => state.profile !== null);
  return (
    <Screen>
      <StateMessage
        illustration="adhesive_bandage"
        tone="warning"
        title={t('app.damagedData.title')}
        message={t(
          hasProfile
            ? 'app.damagedData.message'
            : 'app.damagedData.profileMessage',
        )}
      >
        <Button label={t('common.continue')} onPress={dismissDamageNotice} />
      </StateMessage>
    </Screen>
  );
}
