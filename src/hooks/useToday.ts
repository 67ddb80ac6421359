import type { LocalDate } from '../domain/dates/LocalDate';
import { TodayContext } from '../providers/appContexts';
import { useRequiredContext } from '../ui/useRequiredContext';

export function useToday(): LocalDate {
  return useRequiredContext(TodayContext);
}
