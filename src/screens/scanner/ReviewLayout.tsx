import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Row } from '../../ui/Row';
import { RADII, SCREEN_GUTTER, SPACING } from '../../ui/tokens';
import { useBottomInset } from '../../ui/useBottomInset';
import { FrozenPhoto } from './FrozenPhoto';

interface ReviewLayoutProps {
  children: ReactNode;
  /** Stays visible below `children`, on a small phone and with the keyboard open. */
  editor: ReactNode;
  /** Stay below the scrolling content and above the keyboard. */
  buttons: ReactNode;
}

/** A panel over the frozen photo. It grows up to the header, and scrolls beyond that. */
export function ReviewLayout({ children, editor, buttons }: ReviewLayoutProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the panel gives that part up.
      keyboardVerticalOffset={SPACING.sm - bottomInset}
      style={styles.screen}
    >
      <FrozenPhoto />
      <View style={[styles.panel, { paddingBottom: bottomInset }]}>
        <ScrollView
          style={styles.choices}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
        >
          {editor}
        </ScrollView>
        <Row canWrap gap="sm" style={styles.buttons}>
          {buttons}
        </Row>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: {
    flexShrink: 1,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  // Gives up its height first, so that the editor scrolls only when it alone does not fit.
  choices: { flexShrink: 1000 },
  content: {
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.xs,
  },
  buttons: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm },
}));
