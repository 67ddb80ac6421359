import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createThemedStyles } from './createThemedStyles';
import { SetSheetFooterContext } from './sheetContexts';
import { Stack } from './Stack';
import { SCREEN_GUTTER, SPACING } from './tokens';
import { useBottomInset } from './useBottomInset';

/** The height of a footer with one button, so that most sheets open at their final height. */
const INITIAL_FOOTER_HEIGHT = 60;

/** The scrolling content of a `Sheet`, above the children of its `SheetFooter`. */
export function SheetBody({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const bottomInset = useBottomInset() + SPACING.xs;
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [footer, setFooter] = useState<ReactNode>(null);
  const [footerHeight, setFooterHeight] = useState(INITIAL_FOOTER_HEIGHT);
  // The sheet takes the height of the scroll content, which must therefore include the footer's.
  const footerInset = footer ? footerHeight + SPACING.xs : 0;

  return (
    <SetSheetFooterContext value={setFooter}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Stack
          style={[styles.content, { paddingBottom: bottomInset + footerInset }]}
        >
          {children}
        </Stack>
      </BottomSheetScrollView>
      {footer ? (
        <View
          // Above a keyboard the footer shortens the scroll view, so that it covers no focused field.
          style={
            isKeyboardVisible
              ? styles.raisedFooter
              : [styles.overlayFooter, { paddingBottom: bottomInset }]
          }
        >
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footerContent}
          >
            {footer}
          </View>
        </View>
      ) : null}
    </SetSheetFooterContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: SCREEN_GUTTER },
  overlayFooter: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    backgroundColor: colors.background,
  },
  raisedFooter: { paddingBottom: SPACING.sm },
  footerContent: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm },
}));
