import {
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from './createThemedStyles';
import { Layer } from './Layer';
import { SheetBackdrop } from './SheetBackdrop';
import { IsInsideSheetContext } from './sheetContexts';
import { RADII, SPACING } from './tokens';
import { useIsTopSheet } from './useIsTopSheet';
import { useSheetPresentation } from './useSheetPresentation';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 260, easing: Easing.out(Easing.cubic) };

interface SheetModalProps {
  title: string;
  onClose: () => void;
  /** Otherwise the sheet takes the height of the scroll view inside it. */
  isFullHeight?: boolean;
  canSwipeToClose?: boolean;
  children: ReactNode;
}

/** The frame of `Sheet` and `PickerSheet`. It is open for as long as it is mounted. */
export function SheetModal({
  title,
  onClose,
  isFullHeight,
  canSwipeToClose = true,
  children,
}: SheetModalProps) {
  const isTopSheet = useIsTopSheet();
  const insets = useSafeAreaInsets();
  const { modalRef, requestClose } = useSheetPresentation(onClose);
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={requestClose} />
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={requestClose}
      stackBehavior="push"
      topInset={insets.top + SPACING.xl}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={canSwipeToClose}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      // An edge-to-edge window does not resize for the keyboard. With "adjustResize" the library
      // assumes that it does, and leaves the sheet under the keyboard.
      android_keyboardInputMode="adjustPan"
      // The library's default parts carry English accessibility labels.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <IsInsideSheetContext value>
        <Layer
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={requestClose}
          isCovered={!isTopSheet}
        >
          {children}
        </Layer>
      </IsInsideSheetContext>
    </BottomSheetModal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0px -1px 0px ${colors.border}`,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
  },
}));
