import { createStore } from 'zustand';
import type { AppServices } from '../services/AppServices';
import { INITIAL_APP_DATA } from '../storage/AppData';
import type { AppLocale, AppState } from './AppState';
import { createPersistence } from './createPersistence';
import { createCalculationSlice } from './slices/createCalculationSlice';
import { createChallengeSlice } from './slices/createChallengeSlice';
import { createCrashSlice } from './slices/createCrashSlice';
import { createGoalSlice } from './slices/createGoalSlice';
import { createPremiumSlice } from './slices/createPremiumSlice';
import { createProfileSlice } from './slices/createProfileSlice';
import { createRatesSlice } from './slices/createRatesSlice';
import { createScanSlice } from './slices/createScanSlice';
import { createStorageSlice } from './slices/createStorageSlice';

export function createAppStore(services: AppServices, deviceLocale: AppLocale) {
  const store = createStore<AppState>(() => ({
    ...INITIAL_APP_DATA,
    loadStatus: 'loading',
    hasDamagedData: false,
    draftLocale: deviceLocale,
  }));
  const context = {
    store,
    services,
    persistence: createPersistence(store, services),
  };

  const actions = {
    ...createCalculationSlice(context),
    ...createChallengeSlice(context),
    ...createCrashSlice(context),
    ...createGoalSlice(context),
    ...createPremiumSlice(context),
    ...createProfileSlice(context),
    ...createRatesSlice(context),
    ...createScanSlice(context),
    ...createStorageSlice(context),
  };
  return { ...store, actions };
}

export type AppStore = ReturnType<typeof createAppStore>;
