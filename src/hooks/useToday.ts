import type { LocalDate } from '../domain/dates/LocalDate';
import { TodayContext, useRequiredContext } from '../providers/appContexts';

export function useToday(): LocalDate {
  return useRequiredContext(TodayContext);
}
