import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { SheetHeader } from './SheetHeader';
import { SheetModal } from './SheetModal';
import { Stack } from './Stack';
import { SCREEN_GUTTER, SPACING } from './tokens';
import { useBottomInset } from './useBottomInset';

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user asks to close the sheet, and not when `isOpen` becomes false. */
  onClose: () => void;
  title: string;
  /** Pass false while `onClose` may leave the sheet open, as when it asks about unsaved text. */
  canSwipeToClose?: boolean;
  /**
   * Mounted only while the sheet is open. Keep a form's state in a child component: it then resets
   * on close, and its inputs avoid the portal's delay of one render, which moves the cursor.
   */
  children: ReactNode;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  canSwipeToClose,
  children,
}: SheetProps) {
  const bottomInset = useBottomInset();
  if (!isOpen) {
    return null;
  }
  return (
    <SheetModal
      title={title}
      onClose={onClose}
      canSwipeToClose={canSwipeToClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Stack
          style={{
            paddingHorizontal: SCREEN_GUTTER,
            paddingBottom: bottomInset + SPACING.xs,
          }}
        >
          <SheetHeader title={title} onClose={onClose} />
          {children}
        </Stack>
      </BottomSheetScrollView>
    </SheetModal>
  );
}
