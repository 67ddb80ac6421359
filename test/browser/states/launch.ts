import type { ScreenState } from '../support/ScreenState';

export const STATES: ScreenState[] = [
  { name: 'read-error', parameters: { storage: 'readError' } },
  { name: 'newer-version', parameters: { storedData: 'newerVersion' } },
  { name: 'damaged-history', parameters: { storedData: 'damagedHistory' } },
  { name: 'damaged-profile', parameters: { storedData: 'damagedProfile' } },
];
