import type { PreviewServices } from './createPreviewServices';

declare global {
  interface Window {
    /** The running app's stand-ins, for browser tests and the console. */
    fakes: PreviewServices;
  }
}
