import { appConfig } from '../../src/config/appConfig';
import type {
  Billing,
  StoreEntitlement,
  StoreProduct,
} from '../../src/services/billing/Billing';
import { simulateLatency } from './simulateLatency';

export const PURCHASE_OUTCOMES = [
  'purchased',
  'cancelled',
  'pending',
  'error',
] as const;
export const STORE_CONNECTIONS = [
  'online',
  'slow',
  'unresponsive',
  'unreachable',
] as const;

const { lifetime, yearly } = appConfig.productIds;

interface FakeBilling extends Billing {
  /** The result of `buy` and `restore`. With 'purchased', `restore` finds `ownedProductId` or nothing. */
  outcome: (typeof PURCHASE_OUTCOMES)[number];
  /** A call made while 'unresponsive' never settles. */
  connection: (typeof STORE_CONNECTIONS)[number];
  ownedProductId: string | undefined;
  products: StoreProduct[];
  /** Grants the product last requested, or the lifetime product, and notifies subscribers. */
  completePendingPurchase(): void;
  refundPurchase(): void;
}

export function createFakeBilling(
  initialEntitlement: StoreEntitlement = { premium: false },
): FakeBilling {
  const listeners = new Set<(entitlement: StoreEntitlement) => void>();
  let requestedProductId = lifetime;

  /** Resolves to whether the store is reachable. */
  async function connectToStore(): Promise<boolean> {
    if (billing.connection === 'unresponsive') {
      await new Promise(() => {});
    }
    if (billing.connection === 'slow') {
      await simulateLatency();
    }
    return billing.connection !== 'unreachable';
  }

  async function requireConnection(): Promise<void> {
    if (!(await connectToStore())) {
      throw new Error('Simulated store failure: connection=unreachable');
    }
  }

  async function requestOutcome(): Promise<FakeBilling['outcome']> {
    return (await connectToStore()) ? billing.outcome : 'error';
  }

  function getOwnedEntitlement(): StoreEntitlement {
    const productId = billing.ownedProductId;
    return productId ? { premium: true, productId } : { premium: false };
  }

  function publishOwnership(productId: string | undefined): void {
    billing.ownedProductId = productId;
    listeners.forEach(listener => listener(getOwnedEntitlement()));
  }

  const billing: FakeBilling = {
    canListPendingPurchases: false,
    outcome: 'purchased',
    connection: 'online',
    ownedProductId: initialEntitlement.premium
      ? (initialEntitlement.productId ?? lifetime)
      : undefined,
    products: [
      {
        productId: lifetime,
        displayPrice: '€14.99',
        amount: 14.99,
        currency: 'EUR',
      },
      {
        productId: yearly,
        displayPrice: '€5.99',
        amount: 5.99,
        currency: 'EUR',
      },
    ],

    async getProduct(productId) {
      await requireConnection();
      const product = billing.products.find(
        candidate => candidate.productId === productId,
      );
      if (!product) {
        throw new RangeError(`Unknown productId: ${productId}`);
      }
      return product;
    },
    async buy(productId) {
      requestedProductId = productId;
      const type = await requestOutcome();
      if (type !== 'purchased') {
        return { type };
      }
      billing.ownedProductId = productId;
      return { type, productId };
    },
    async restore() {
      const type = await requestOutcome();
      if (type !== 'purchased') {
        return { type };
      }
      const productId = billing.ownedProductId;
      return productId ? { type, productId } : { type: 'nothingToRestore' };
    },
    async getEntitlement() {
      await requireConnection();
      return getOwnedEntitlement();
    },
    subscribeToEntitlement(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    completePendingPurchase: () => publishOwnership(requestedProductId),
    refundPurchase: () => publishOwnership(undefined),
  };
  return billing;
}
