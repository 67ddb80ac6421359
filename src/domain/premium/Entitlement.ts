import type { Timestamp } from '../dates/LocalDate';

export interface Entitlement {
  premium: boolean;
  productId?: string;
  verifiedAt?: Timestamp;
}
