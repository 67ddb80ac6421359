/** For a fatal error, the app terminates once the returned promise settles. */
export type ErrorListener = (error: unknown, isFatal: boolean) => Promise<void>;

export interface ErrorSource {
  /** Reports uncaught errors and unhandled rejections. Returns the unsubscribe function. */
  subscribeToErrors(listener: ErrorListener): () => void;
}
