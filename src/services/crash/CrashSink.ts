/** It has no error message, because messages can name the user's values. */
export interface CrashReport {
  errorType: string;
  stackFrames: string[];
  appVersion: string;
  osName: string;
  osVersion: string;
}

export interface CrashSink {
  /** Rejects when the upload fails. */
  sendReport(report: CrashReport): Promise<void>;
}
