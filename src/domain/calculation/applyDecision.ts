import { addDays, toLocalDate } from '../dates/LocalDate';
import type { Calculation, Decision } from './Calculation';

export type DecisionChoice =
  | { decision: Exclude<Decision, 'deferred'> }
  | { decision: 'deferred'; waitDayCount: number };

export function applyDecision(
  calculation: Calculation,
  choice: DecisionChoice,
  now: Date,
): Calculation {
  return {
    ...calculation,
    decision: choice.decision,
    decidedAt: choice.decision === 'undecided' ? undefined : now.toISOString(),
    deferredUntil:
      choice.decision === 'deferred'
        ? addDays(toLocalDate(now), choice.waitDayCount)
        : undefined,
  };
}
