import { useEffect } from 'react';
import { useAppActions } from './useAppStore';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

/** Keeps the stored entitlement equal to the store's. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { saveEntitlement, verifyEntitlement } = useAppActions();

  useForegroundEffect(verifyEntitlement);

  useEffect(
    () => billing.subscribeToEntitlement(saveEntitlement),
    [billing, saveEntitlement],
  );
}
