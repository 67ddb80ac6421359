import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { CrashReport } from '../services/crash/CrashSink';
import { createCrashReport } from '../services/crash/createCrashReport';
import { useToast } from '../ui/useToast';
import { useAppActions } from './useAppStore';
import { useServices } from './useServices';

/** Returns a function that uploads a report unless the user has opted out. It never rejects. */
export function useCrashUpload(): (report: CrashReport) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { sendCrashReport } = useAppActions();

  return useCallback(
    report =>
      sendCrashReport(report).catch(() =>
        showToast({ message: t('app.crashUploadFailed') }),
      ),
    [sendCrashReport, showToast, t],
  );
}

/** A rejection inside crash reporting would itself be reported, without end. */
function ignoreWriteFailure(): void {}

/** Reports uncaught errors, unhandled rejections and the fatal error of the previous launch. */
export function useCrashReporting(): void {
  const { errorSource } = useServices();
  const { storeCrashReport, takePendingCrashReport } = useAppActions();
  const uploadReport = useCrashUpload();

  useEffect(() => {
    takePendingCrashReport().then(
      report => report && uploadReport(report),
      ignoreWriteFailure,
    );

    return errorSource.subscribeToErrors((error, isFatal) => {
      const report = createCrashReport(error);
      return isFatal
        ? storeCrashReport(report).catch(ignoreWriteFailure)
        : uploadReport(report);
    });
  }, [errorSource, storeCrashReport, takePendingCrashReport, uploadReport]);
}
