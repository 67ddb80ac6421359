import type { Calculation } from '../calculation/Calculation';

export function isSpending({ source, decision }: Calculation): boolean {
  return (
    source !== 'challenge' &&
    (decision === 'purchased' || decision === 'undecided')
  );
}
