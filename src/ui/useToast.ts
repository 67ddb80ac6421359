import { createContext, useContext } from 'react';
import type { StatusTone } from './statusIcons';

export interface ToastOptions {
  message: string;
  tone?: StatusTone;
}

interface ToastController {
  /** Replaces the visible toast, if there is one. Its identity never changes. */
  showToast: (options: ToastOptions) => void;
}

export const ToastContext = createContext<ToastController | null>(null);

export function useToast(): ToastController {
  const controller = useContext(ToastContext);
  if (!controller) {
    throw new Error('useToast requires an OverlayProvider ancestor');
  }
  return controller;
}
