import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` after the first frame. For content that starts hidden or off screen. */
export function DeferredContent({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
