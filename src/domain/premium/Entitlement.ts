import type { Timestamp } from '../dates/LocalDate';
import type { PendingPurchase } from './PendingPurchase';

export interface Entitlement {
  premium: boolean;
  productId?: string;
  verifiedAt?: Timestamp;
  pendingPurchase?: PendingPurchase;
}
