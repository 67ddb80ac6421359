import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Reads a fake's mutable field, again each time the app returns to the foreground. */
export function useForegroundValue<Value>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToAppState, getValue);
}
