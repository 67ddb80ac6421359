import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import type { AppData } from './AppData';
import { serializeAppData } from './serializeChanges';

/** Replaces everything in `storage`, backups included, with `data`. */
export async function replaceAppData(
  storage: KeyValueStorage,
  data: AppData,
): Promise<void> {
  const entries = serializeAppData(data);
  const obsoleteKeys = (await storage.getAllKeys()).filter(
    key => !(key in entries),
  );

  // A batch cannot delete, so it empties the obsolete keys to keep the replacement atomic.
  const emptyEntries = Object.fromEntries(obsoleteKeys.map(key => [key, '[]']));
  await storage.setMany({ ...emptyEntries, ...entries });
  // The keys hold no data now, so a failure to remove them does not fail the replacement.
  await storage.removeMany(obsoleteKeys).catch(() => undefined);
}
