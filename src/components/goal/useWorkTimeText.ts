import { calculateHourlyRate } from '../../domain/profile/calculateHourlyRate';
import { calculateWorkMinutes } from '../../domain/workTime/calculateWorkMinutes';
import { useProfile } from '../../hooks/useAppStore';
import { useFormatter } from '../../i18n/useFormatter';

/** Formats `amount` as work time at today's pay. Returns undefined unless the pay is in `currency`. */
export function useWorkTimeText(
  amount: number | undefined,
  currency: string,
): string | undefined {
  const { formatWorkTime } = useFormatter();
  const profile = useProfile();
  return amount && currency === profile.currency
    ? formatWorkTime(
        calculateWorkMinutes(amount, calculateHourlyRate(profile)),
        profile,
      )
    : undefined;
}
