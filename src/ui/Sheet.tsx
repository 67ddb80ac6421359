import type { ReactNode } from 'react';
import { SheetBody } from './SheetBody';
import { SheetHeader } from './SheetHeader';
import { SheetModal } from './SheetModal';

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
  if (!isOpen) {
    return null;
  }
  return (
    <SheetModal
      title={title}
      onClose={onClose}
      canSwipeToClose={canSwipeToClose}
    >
      <SheetBody>
        <SheetHeader title={title} onClose={onClose} />
        {children}
      </SheetBody>
    </SheetModal>
  );
}
