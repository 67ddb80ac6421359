import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

// Jest has no layout, without which the real modal never finishes closing. The library's mock
// renders it in place; this one keeps the portal, so its content gets the same contexts as on a phone.
function BottomSheetModal({ ref, children, backdropComponent: Backdrop }: any) {
  const [isPresented, setIsPresented] = useState(false);
  const openPosition = useSharedValue(0);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));

  if (!isPresented) {
    return null;
  }
  return (
    <Portal>
      {Backdrop && (
        <Backdrop
          animatedIndex={openPosition}
          animatedPosition={openPosition}
        />
      )}
      {children}
    </Portal>
  );
}

export const bottomSheetMock = {
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
