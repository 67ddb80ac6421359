import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { CrashReport } from '../services/crash/CrashSink';
import { useToast } from '../ui/useToast';
import { useAppActions } from './useAppStore';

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
