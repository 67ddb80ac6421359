import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { Pressable } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from './createThemedStyles';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

/** Hidden from screen readers, which use the sheet's close button. */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps) {
  const styles = useStyles();
  // animatedIndex runs from -1 (closed) to 0 (open).
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: clamp(animatedIndex.get() + 1, 0, 1),
  }));

  return (
    <Animated.View aria-hidden style={[styles.backdrop, opacityStyle]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={styles.target}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
  },
  target: { flex: 1 },
}));
