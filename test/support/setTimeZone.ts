declare function setProcessTimeZone(timeZone: string): void;

/**
 * Switches from Europe/Berlin to the IANA zone `timeZone` until the current test ends.
 * Call it in the test or in `beforeEach`.
 */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
