import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  addDays,
  getStartOfDay,
  type LocalDate,
} from '../../../domain/dates/LocalDate';
import { useServices } from '../../../hooks/useServices';
import { useFormatter } from '../../../i18n/useFormatter';
import { TimerText } from '../../../ui/TimerText';

const TICK_INTERVAL_MS = 1000;

/** Counts down to the local midnight that ends `date`. It ticks only while its screen has focus. */
export function Countdown({ date }: { date: LocalDate }) {
  const { formatCountdown } = useFormatter();
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() =>
    clock.getCurrentTime().getTime(),
  );

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      function readClock() {
        const time = clock.getCurrentTime().getTime();
        setCurrentTime(time);
        // Aligned to the clock, because a fixed interval drifts and skips a second.
        timer = setTimeout(
          readClock,
          TICK_INTERVAL_MS - (time % TICK_INTERVAL_MS),
        );
      }
      readClock();
      return () => clearTimeout(timer);
    }, [clock]),
  );

  const endTime = getStartOfDay(addDays(date, 1)).getTime();
  return (
    <TimerText variant="displaySmall" color="onHero">
      {formatCountdown(endTime - currentTime)}
    </TimerText>
  );
}
