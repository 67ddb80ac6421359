import axios from 'axios';
import { anonymousRequestConfig } from '../http/anonymousRequestConfig';
import type { CrashSink } from './CrashSink';

/** Posts each report to `crashReportUrl`, or discards it when that is undefined. */
export function createHttpCrashSink(
  crashReportUrl: string | undefined,
): CrashSink {
  return {
    async sendReport(report) {
      if (crashReportUrl !== undefined) {
        await axios.post(crashReportUrl, report, anonymousRequestConfig);
      }
    },
  };
}
