import { useContext, useEffect, useId } from 'react';
import { SheetStackContext } from './sheetContexts';

/** Keeps the calling sheet on the stack while it is mounted, and returns whether it is on top. */
export function useIsTopSheet(): boolean {
  const sheetStack = useContext(SheetStackContext);
  if (!sheetStack) {
    throw new Error('A sheet requires an OverlayProvider ancestor');
  }
  const { topSheetId, setSheetIds } = sheetStack;
  const sheetId = useId();

  useEffect(() => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [setSheetIds, sheetId]);

  return topSheetId === sheetId;
}
