import type {
  CrashReport,
  CrashSink,
} from '../../src/services/crash/CrashSink';

export const CRASH_UPLOAD_OUTCOMES = ['success', 'networkError'] as const;

interface FakeCrashSink extends CrashSink {
  outcome: (typeof CRASH_UPLOAD_OUTCOMES)[number];
  /** Failed uploads count too. */
  attemptCount: number;
  readonly sentReports: CrashReport[];
}

export function createFakeCrashSink(): FakeCrashSink {
  const crashSink: FakeCrashSink = {
    outcome: 'success',
    attemptCount: 0,
    sentReports: [],
    async sendReport(report) {
      crashSink.attemptCount += 1;
      if (crashSink.outcome === 'networkError') {
        throw new Error('Network Error');
      }
      crashSink.sentReports.push(report);
    },
  };
  return crashSink;
}
