import type { WorkSchedule } from '../domain/profile/Profile';
import { toWorkTime } from '../domain/workTime/WorkTime';
import { useFormatter } from '../i18n/useFormatter';
import { FittedText } from '../ui/FittedText';
import type { TextAlignment } from '../ui/textAlignment';
import { useCountUp } from '../ui/useCountUp';

interface WorkTimeFigureProps {
  minutes: number;
  schedule: WorkSchedule;
  align?: TextAlignment;
  testID?: string;
}

/** The large amber figure of a hero card. It counts up when it appears. */
export function WorkTimeFigure({
  minutes,
  schedule,
  ...props
}: WorkTimeFigureProps) {
  const { getWorkTimeParts, formatFixedNumber } = useFormatter();
  const { sign, numberText, unitLabel } = getWorkTimeParts(minutes, schedule);
  const { value } = toWorkTime(minutes, schedule);
  const countUpValue = useCountUp(value);
  const prefix = sign ? `${sign} ` : '';
  const fractionDigits = Number.isInteger(value) ? 0 : 1;

  return (
    <FittedText
      {...props}
      variant="display"
      color="heroAccent"
      unit={unitLabel}
      countUpText={
        countUpValue === value
          ? undefined
          : prefix + formatFixedNumber(countUpValue, fractionDigits)
      }
    >
      {prefix + numberText}
    </FittedText>
  );
}
