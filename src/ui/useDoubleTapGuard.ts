import { createContext } from 'react';
import { createNamedContext, useRequiredContext } from './useRequiredContext';

export interface TapPosition {
  pageX: number;
  pageY: number;
}

export const BlockedPositionContext = createContext<TapPosition | null>(null);

export const DoubleTapGuardContext = createNamedContext<() => void>(
  'DoubleTapGuardContext',
);

/**
 * Returns `blockSecondTap`, which briefly blocks touches around a recent tap. Call it when a press
 * replaces its control. Navigation, sheets, dialogs and `useActionRunner` already do.
 */
export function useDoubleTapGuard(): () => void {
  return useRequiredContext(DoubleTapGuardContext);
}
