import { useStore } from 'zustand';
import type { Profile } from '../domain/profile/Profile';
import { StoreContext } from '../providers/appContexts';
import { requireProfile, type AppState } from '../store/AppState';
import type { AppStore } from '../store/createAppStore';
import { useRequiredContext } from '../ui/useRequiredContext';

/** `selectValue` must return a stored reference or a primitive. Derive new objects with `useMemo`. */
export function useAppStore<Value>(
  selectValue: (state: AppState) => Value,
): Value {
  return useStore(useRequiredContext(StoreContext), selectValue);
}

/** The actions never change identity. Run those that write through `useActionRunner`. */
export function useAppActions(): AppStore['actions'] {
  return useRequiredContext(StoreContext).actions;
}

/** For screens that follow onboarding. */
export function useProfile(): Profile {
  return useAppStore(requireProfile);
}

export function useIsPremium(): boolean {
  return useAppStore(state => state.entitlement.premium);
}
