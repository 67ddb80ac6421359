import type { Calculation } from '../calculation/Calculation';
import type { Timestamp } from '../dates/LocalDate';

/** Returns the time at which an entry counts: that of its decision, if it has one. */
export function getEffectiveTime({
  decidedAt,
  createdAt,
}: Calculation): Timestamp {
  return decidedAt ?? createdAt;
}
