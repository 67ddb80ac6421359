import { convertBundledPrice } from '../../data/rateSnapshot';
import { calculateHourlyRate } from '../../domain/profile/calculateHourlyRate';
import type { Profile } from '../../domain/profile/Profile';
import type { Money } from '../../domain/rates/convertMoney';
import type { RateCache } from '../../domain/rates/ExchangeRates';
import { calculateWorkMinutes } from '../../domain/workTime/calculateWorkMinutes';

/** Returns `undefined` when the store charges in a currency that has no exchange rate. */
export function calculateProductMinutes(
  price: Money,
  profile: Profile,
  rateCache: RateCache | null,
): number | undefined {
  try {
    const { amount } = convertBundledPrice(price, profile.currency, rateCache);
    return calculateWorkMinutes(amount, calculateHourlyRate(profile));
  } catch {
    return undefined;
  }
}
