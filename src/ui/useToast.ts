import type { StatusTone } from './statusIcons';
import { createNamedContext, useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  message: string;
  tone?: StatusTone;
}

interface ToastController {
  /** Replaces the visible toast, if there is one. Its identity never changes. */
  showToast: (options: ToastOptions) => void;
}

export const ToastContext = createNamedContext<ToastController>('ToastContext');

export function useToast(): ToastController {
  return useRequiredContext(ToastContext);
}
