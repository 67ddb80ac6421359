import { useCallback, useEffect } from 'react';
import { useAppActions } from './useAppStore';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

/** The next return to the foreground asks the store again and repeats the write. */
function ignoreWriteFailure(): void {}

/** Keeps the stored entitlement equal to the store's. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { saveEntitlement, verifyEntitlement } = useAppActions();

  useForegroundEffect(
    useCallback(() => {
      verifyEntitlement().catch(ignoreWriteFailure);
    }, [verifyEntitlement]),
  );

  useEffect(
    () =>
      billing.subscribeToEntitlement(entitlement =>
        saveEntitlement(entitlement).catch(ignoreWriteFailure),
      ),
    [billing, saveEntitlement],
  );
}
