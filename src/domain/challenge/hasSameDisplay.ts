import type { WorkSchedule } from '../profile/Profile';
import { toWorkTime } from '../workTime/WorkTime';

export function hasSameDisplay(
  firstMinutes: number,
  secondMinutes: number,
  workSchedule: WorkSchedule,
): boolean {
  const first = toWorkTime(firstMinutes, workSchedule);
  const second = toWorkTime(secondMinutes, workSchedule);
  return first.unit === second.unit && first.value === second.value;
}
