import { useCallback, useEffect, useState } from 'react';
import { appConfig } from '../../config/appConfig';
import { useServices } from '../../hooks/useServices';
import type { StoreProduct } from '../../services/billing/Billing';

export type Plan = keyof typeof appConfig.productIds;

export const PLANS: Plan[] = ['lifetime', 'yearly'];

export type ProductsState =
  | { status: 'loading' | 'failed'; products?: undefined }
  | { status: 'loaded'; products: Record<Plan, StoreProduct> };

/** Requests the product of each plan on mount and on `loadProducts`. */
export function useStoreProducts() {
  const { billing } = useServices();
  const [productsState, setProductsState] = useState<ProductsState>({
    status: 'loading',
  });

  const loadProducts = useCallback(() => {
    setProductsState({ status: 'loading' });
    Promise.all([
      billing.getProduct(appConfig.productIds.lifetime),
      billing.getProduct(appConfig.productIds.yearly),
    ]).then(
      ([lifetime, yearly]) =>
        setProductsState({ status: 'loaded', products: { lifetime, yearly } }),
      () => setProductsState({ status: 'failed' }),
    );
  }, [billing]);

  useEffect(loadProducts, [loadProducts]);

  return { productsState, loadProducts };
}
