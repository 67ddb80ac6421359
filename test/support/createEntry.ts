import { createCalculation } from '../../dev/fixtures/createCalculation';
import type { Calculation } from '../../src/domain/calculation/Calculation';

/** `localTime` and `fields.decidedAt` are local times without an offset, such as `2027-01-09T08:00`. */
export function createEntry(
  localTime: string,
  { decidedAt, ...fields }: Partial<Calculation> = {},
): Calculation {
  return createCalculation({
    price: 10,
    createdAt: new Date(localTime).toISOString(),
    ...(decidedAt && { decidedAt: new Date(decidedAt).toISOString() }),
    ...fields,
  });
}
