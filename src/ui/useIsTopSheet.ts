import { useEffect, useId } from 'react';
import { SheetStackContext } from './sheetContexts';
import { useRequiredContext } from './useRequiredContext';

/** Keeps the calling sheet on the stack while it is mounted, and returns whether it is on top. */
export function useIsTopSheet(): boolean {
  const { topSheetId, setSheetIds } = useRequiredContext(SheetStackContext);
  const sheetId = useId();

  useEffect(() => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [setSheetIds, sheetId]);

  return topSheetId === sheetId;
}
