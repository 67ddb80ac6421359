import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import type { AppServices } from '../../src/services/AppServices';
import type { AppData } from '../../src/storage/AppData';
import { loadAppData } from '../../src/storage/loadAppData';
import { changeAppState } from './changeAppState';
import {
  createTestServices,
  type InitialState,
  type TestServices,
} from './createTestServices';

export interface RenderAppOptions extends InitialState {
  /** Sets the fakes' outcomes before the first render. */
  configureFakes?: (fakes: TestServices) => void;
  /** Implementations that the app gets instead of the fakes. */
  services?: Partial<AppServices>;
}

/** Renders the whole app on fakes, and resolves once it has hidden the splash screen. */
export async function renderApp({
  configureFakes,
  services,
  ...initialState
}: RenderAppOptions = {}) {
  const fakes = createTestServices(initialState);
  configureFakes?.(fakes);

  async function launchApp(): Promise<void> {
    fakes.splashScreen.isVisible = true;
    await renderAsync(<App services={{ ...fakes, ...services }} />);
    await waitFor(() => expect(fakes.splashScreen.isVisible).toBe(false));
  }

  await launchApp();

  return {
    ...fakes,

    /** Discards everything in memory and launches the app on the same fakes. */
    async restartApp(): Promise<void> {
      await screen.unmountAsync();
      await launchApp();
    },

    /** Reads a copy of the storage, so it works whatever `storage.outcome` is. */
    async readStoredData(): Promise<AppData> {
      const result = await loadAppData(
        createMemoryStorage(fakes.storage.values),
        fakes.clock.getCurrentTime(),
      );
      if (result.status !== 'loaded') {
        throw new Error(`Stored data is unreadable: status=${result.status}`);
      }
      return result.data;
    },

    /** Sends the app to the background and back, at `time` if given. */
    async returnToForeground(time?: Date | string): Promise<void> {
      await changeAppState('background');
      if (time) {
        fakes.clock.setTime(new Date(time));
      }
      await changeAppState('active');
    },
  };
}
