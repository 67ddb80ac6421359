import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs `effect` on mount and on each return to the foreground. `effect` must be memoised. */
export function useForegroundEffect(effect: () => void): void {
  useEffect(() => {
    effect();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        effect();
      }
    });
    return () => subscription.remove();
  }, [effect]);
}
