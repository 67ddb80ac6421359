import { useEffect } from 'react';
import { createCrashReport } from '../services/crash/createCrashReport';
import { useAppActions } from './useAppStore';
import { useCrashUpload } from './useCrashUpload';
import { useServices } from './useServices';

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
