import type { Clock } from '../../src/services/clock/Clock';

interface FakeClock extends Clock {
  setTime(time: Date): void;
}

/** The clock stays at the time last set or, with `isRunning`, advances from it in real time. */
export function createFakeClock(
  initialTime: Date,
  { isRunning = false } = {},
): FakeClock {
  let startTime = initialTime.getTime();
  let realStartTime = Date.now();

  return {
    getCurrentTime() {
      const elapsedMilliseconds = isRunning ? Date.now() - realStartTime : 0;
      return new Date(startTime + elapsedMilliseconds);
    },
    setTime(time) {
      startTime = time.getTime();
      realStartTime = Date.now();
    },
  };
}
