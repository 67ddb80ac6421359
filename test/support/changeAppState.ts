import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

/** The preset's AppState mock discards its listeners and has no state. */
export function installAppStateFake(): void {
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((eventType, listener) => {
      if (eventType === 'change') {
        listeners.add(listener);
      }
      return { remove: () => listeners.delete(listener) };
    });
}

export async function changeAppState(status: AppStateStatus): Promise<void> {
  await act(async () => {
    AppState.currentState = status;
    [...listeners].forEach(listener => listener(status));
  });
}
