import type { StoreApi } from 'zustand';
import type { AppServices } from '../services/AppServices';
import type { AppData } from '../storage/AppData';
import { loadAppData } from '../storage/loadAppData';
import { replaceAppData } from '../storage/replaceAppData';
import {
  serializeAppData,
  serializeChanges,
  type StorageEntries,
} from '../storage/serializeChanges';
import type { AppState } from './AppState';

type SaveChanges = (changes: Partial<AppData>) => Promise<void>;

/**
 * The only path between the store and storage. Calls run one at a time, each on the latest data.
 * Memory changes after the write succeeds; a failed write rejects and changes nothing.
 */
export interface Persistence {
  /** Never rejects: `loadStatus` holds the outcome. */
  hydrate(): Promise<void>;
  /** `transaction` calls `saveChanges` at most once, so that its changes are one atomic write. */
  runTransaction<Result>(
    transaction: (data: AppData, saveChanges: SaveChanges) => Promise<Result>,
  ): Promise<Result>;
  /** A transaction without a result. */
  updateData(getChanges: (data: AppData) => Partial<AppData>): Promise<void>;
  /** Replaces everything stored, atomically. */
  replaceData(getData: (data: AppData) => AppData): Promise<void>;
  /** Replaces everything stored without a read, for storage that failed to load. */
  resetData(data: AppData): Promise<void>;
}

export function createPersistence(
  store: StoreApi<AppState>,
  { storage, clock }: AppServices,
): Persistence {
  let lastTask: Promise<unknown> = Promise.resolve();
  // Part of every write until one succeeds, so a damaged value is never overwritten without its backup.
  let pendingRepairEntries: StorageEntries = {};

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  async function saveChanges(changes: Partial<AppData>): Promise<void> {
    await storage.setMany({
      ...pendingRepairEntries,
      ...serializeChanges(store.getState(), changes),
    });
    pendingRepairEntries = {};
    store.setState(changes);
  }

  function replaceState(data: AppData): void {
    pendingRepairEntries = {};
    store.setState({ ...data, hasDamagedData: false, loadStatus: 'loaded' });
  }

  async function loadState(): Promise<void> {
    const result = await loadAppData(storage, clock.getCurrentTime()).catch(
      () => ({ status: 'failed' as const }),
    );
    if (result.status !== 'loaded') {
      store.setState({ loadStatus: result.status });
      return;
    }
    const hasDamagedData = result.damagedKeys.length > 0;
    pendingRepairEntries = result.repairEntries;
    if (hasDamagedData) {
      await saveChanges({}).catch(() => undefined);
    }
    store.setState({ ...result.data, hasDamagedData, loadStatus: 'loaded' });
  }

  const runTransaction: Persistence['runTransaction'] = transaction =>
    enqueueTask(() => {
      const state = store.getState();
      if (state.loadStatus !== 'loaded') {
        throw new Error(
          `A transaction requires loadStatus "loaded", got "${state.loadStatus}"`,
        );
      }
      return transaction(state, saveChanges);
    });

  return {
    runTransaction,
    hydrate: () => enqueueTask(loadState),
    updateData: getChanges =>
      runTransaction(data => saveChanges(getChanges(data))),
    replaceData: getData =>
      runTransaction(async currentData => {
        const data = getData(currentData);
        await replaceAppData(storage, data);
        replaceState(data);
      }),
    resetData: data =>
      enqueueTask(async () => {
        await storage.clear();
        await storage.setMany(serializeAppData(data));
        replaceState(data);
      }),
  };
}
