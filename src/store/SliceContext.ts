import type { StoreApi } from 'zustand';
import type { AppServices } from '../services/AppServices';
import type { AppState } from './AppState';
import type { Persistence } from './createPersistence';

export interface SliceContext {
  store: StoreApi<AppState>;
  persistence: Persistence;
  services: AppServices;
}
