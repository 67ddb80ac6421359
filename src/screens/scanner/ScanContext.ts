import { createContext } from 'react';
import type { Recognition } from './recognizeProduct';

export interface Scan {
  status: 'idle' | 'captureFailed' | 'captured';
  /** Absent if the encoding fails, which does not affect the recognition. */
  photoUri?: string;
  /** Absent until the model has run. */
  recognition?: Recognition;
}

export const IDLE_SCAN: Scan = { status: 'idle' };

/** Takes the photo and the candidates to their views without rendering the rest of the review. */
export const ScanContext = createContext(IDLE_SCAN);
