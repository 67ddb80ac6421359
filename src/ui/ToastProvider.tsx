import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Toast } from './Toast';
import { ToastContext, type ToastOptions } from './useToast';

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 70;

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const controller = useMemo(() => ({ showToast: setToast }), []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const duration = Math.max(
      MIN_DURATION_MS,
      toast.message.length * DURATION_PER_CHARACTER_MS,
    );
    const timeoutId = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}
