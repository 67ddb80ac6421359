import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactNode } from 'react';
import { Layer } from './Layer';
import { SheetStackContext } from './sheetContexts';
import { ToastProvider } from './ToastProvider';

/** Draws sheets above `children` and toasts above sheets. Sheet content sees only contexts above it. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const sheetStack = useMemo(
    () => ({ topSheetId: sheetIds.at(-1), setSheetIds }),
    [sheetIds],
  );

  return (
    <ToastProvider>
      <SheetStackContext value={sheetStack}>
        <BottomSheetModalProvider>
          <Layer isCovered={sheetIds.length > 0}>{children}</Layer>
        </BottomSheetModalProvider>
      </SheetStackContext>
    </ToastProvider>
  );
}
