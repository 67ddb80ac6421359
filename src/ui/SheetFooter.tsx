import { useLayoutEffect, type ReactNode } from 'react';
import { SetSheetFooterContext } from './sheetContexts';
import { useRequiredContext } from './useRequiredContext';

/**
 * Shows the main action of the enclosing `Sheet` at its bottom edge, outside the scrolling content.
 * The sheet renders `children`, so they see none of the form's contexts: pass values as props.
 */
export function SheetFooter({ children }: { children: ReactNode }) {
  const setFooter = useRequiredContext(SetSheetFooterContext);

  useLayoutEffect(() => {
    setFooter(children);
    return () => setFooter(null);
  }, [children, setFooter]);

  return null;
}
