import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

interface ManifestRow {
  file: string;
  is_unseen_source?: string;
}

/** Returns the photos that an optional `manifest.csv` marks as coming from an unseen source. */
export function readUnseenSourcePaths(photoDirectory: string): Set<string> {
  const manifestPath = path.join(photoDirectory, 'manifest.csv');
  const rows: ManifestRow[] = existsSync(manifestPath)
    ? parse(readFileSync(manifestPath), { columns: true })
    : [];
  return new Set(
    rows
      .filter(row => row.is_unseen_source === 'true')
      .map(row => path.join(photoDirectory, row.file)),
  );
}
