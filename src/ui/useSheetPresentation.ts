import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { interceptBackButton } from './interceptBackButton';
import { useDoubleTapGuard } from './useDoubleTapGuard';

/** Presents the modal that receives `modalRef` on mount, and dismisses it on unmount. */
export function useSheetPresentation(onClose: () => void) {
  const blockSecondTap = useDoubleTapGuard();
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef<(() => void) | null>(null);

  // The library reports a dismissal after its exit animation, when another sheet may be open.
  // Clearing the callback on unmount stops that late report from closing the other sheet.
  useLayoutEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  // A layout effect, so that `dismiss` precedes the library's own cleanup. Without it, a sheet
  // that unmounts before its first layout stays in the portal.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    blockSecondTap();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      blockSecondTap();
      modal?.dismiss();
    };
  }, [blockSecondTap]);

  useEffect(() => interceptBackButton(requestClose), [requestClose]);

  return { modalRef, requestClose };
}
