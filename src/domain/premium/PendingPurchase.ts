import type { Timestamp } from '../dates/LocalDate';

/** The App Store discards an unanswered Ask to Buy request after this time. */
export const PENDING_PURCHASE_TIMEOUT_HOURS = 24;

const MILLISECONDS_PER_HOUR = 3_600_000;

/** StoreKit cannot list a pending purchase, and reports neither its refusal nor its expiry. */
export interface PendingPurchase {
  productId: string;
  requestedAt: Timestamp;
}

/** Returns the product of `pendingPurchase` until its timeout. */
export function getPendingProductId(
  pendingPurchase: PendingPurchase | undefined,
  now: Date,
): string | undefined {
  if (!pendingPurchase) {
    return undefined;
  }
  const elapsedHours =
    (now.getTime() - Date.parse(pendingPurchase.requestedAt)) /
    MILLISECONDS_PER_HOUR;
  // `elapsedHours` is negative after the clock is set back.
  return Math.abs(elapsedHours) < PENDING_PURCHASE_TIMEOUT_HOURS
    ? pendingPurchase.productId
    : undefined;
}
