import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from './createThemedStyles';
import { SCREEN_GUTTER, SPACING } from './tokens';
import { useBottomInset } from './useBottomInset';
import { ScreenScrollContext, type ScreenScrollRef } from './useScrollOnLayout';
import { useTabBarInset } from './useTabBarInset';

/** Leaves room for a field's frame and its error message. */
const DEFAULT_KEYBOARD_OFFSET = 56;

interface ScreenProps {
  /** Stays above the scrolling content, inside the gutter. */
  header?: ReactNode;
  /** Stays below the content, inside the gutter, and rises with the keyboard. */
  footer?: ReactNode;
  /**
   * Pass false when the child is a list. The content then has no padding: the list applies
   * `SCREEN_GUTTER` and `useTabBarInset` or `useBottomInset` itself.
   */
  isScrollable?: boolean;
  hasTabBar?: boolean;
  /** Height below the focused input that must stay visible above the keyboard. */
  keyboardOffset?: number;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTabBar,
  keyboardOffset = DEFAULT_KEYBOARD_OFFSET,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const scrollViewRef: ScreenScrollRef = useRef(null);
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const safeBottomInset = useBottomInset();
  const bottomInset = hasTabBar ? tabBarInset : safeBottomInset;
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the bottom inset, so the footer gives that part up while it is raised.
  const coveredInset = bottomInset - SPACING.sm;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header ? <View style={styles.header}>{header}</View> : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={
            keyboardOffset + (footer ? footerHeight - coveredInset : 0)
          }
          // An iOS number pad has no return key, so a tap on the content or a drag dismisses it.
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          showsVerticalScrollIndicator={false}
          // Lets a keyboard scroll content that has no control, such as the challenge reveal.
          tabIndex={0}
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            !header && styles.headerless,
            { paddingBottom: footer ? SPACING.md : bottomInset },
          ]}
        >
          <ScreenScrollContext value={scrollViewRef}>
            {children}
          </ScreenScrollContext>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: coveredInset }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
    gap: SPACING.sm,
  },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.xs,
  },
  headerless: { paddingTop: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
