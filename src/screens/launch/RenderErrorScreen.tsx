import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCrashUpload } from '../../hooks/useCrashUpload';
import type { CrashReport } from '../../services/crash/CrashSink';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';

interface RenderErrorScreenProps {
  report: CrashReport;
  onRetry: () => void;
}

export function RenderErrorScreen({ report, onRetry }: RenderErrorScreenProps) {
  const { t } = useTranslation();
  const uploadReport = useCrashUpload();

  useEffect(() => {
    uploadReport(report);
  }, [report, uploadReport]);

  return (
    <Screen>
      <StateMessage
        illustration="wrench"
        tone="warning"
        title={t('app.renderError.title')}
        message={t('app.renderError.message')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </StateMessage>
    </Screen>
  );
}
