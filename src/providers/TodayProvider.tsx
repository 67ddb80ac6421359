import { useCallback, useEffect, useState, type ReactNode } from 'react';
import {
  getMillisecondsUntilMidnight,
  toLocalDate,
} from '../domain/dates/LocalDate';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { useServices } from '../hooks/useServices';
import { TodayContext } from './appContexts';

/** Provides the local date, updated at midnight and on return to the foreground. */
export function TodayProvider({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getCurrentTime());
  const readClock = useCallback(() => setNow(clock.getCurrentTime()), [clock]);

  useForegroundEffect(readClock);

  useEffect(() => {
    const timer = setTimeout(readClock, getMillisecondsUntilMidnight(now));
    return () => clearTimeout(timer);
  }, [now, readClock]);

  return <TodayContext value={toLocalDate(now)}>{children}</TodayContext>;
}
