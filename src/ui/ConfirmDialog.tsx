import { useLayoutEffect } from 'react';
import { Keyboard, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { createThemedStyles } from './createThemedStyles';
import { DirectionView } from './DirectionView';
import { Stack } from './Stack';
import { TapBlocker } from './TapBlocker';
import { Text } from './Text';
import { RADII, SPACING } from './tokens';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useTheme } from './useTheme';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** The caller closes the dialog, here and in `onCancel`. */
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive,
}: ConfirmDialogProps) {
  const { direction } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const blockSecondTap = useDoubleTapGuard();

  // Both opening and closing put another control under the finger.
  useLayoutEffect(() => {
    if (!isOpen) {
      return;
    }
    blockSecondTap();
    return blockSecondTap;
  }, [isOpen, blockSecondTap]);

  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      // A Modal does not avoid the keyboard, which could cover its buttons.
      onShow={Keyboard.dismiss}
      onRequestClose={onCancel}
    >
      {/* A Modal is a separate root, which does not inherit the layout direction. */}
      <DirectionView
        direction={direction}
        style={[
          styles.backdrop,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Card padding="xl" gap="xl" style={styles.card}>
            <Stack gap="sm">
              <Text role="heading" aria-level={2} variant="subtitle">
                {title}
              </Text>
              <Text color="textSecondary">{message}</Text>
            </Stack>
            <ButtonRow>
              <Button
                variant="secondary"
                label={cancelLabel}
                onPress={onCancel}
              />
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={onConfirm}
              />
            </ButtonRow>
          </Card>
        </ScrollView>
      </DirectionView>
      <TapBlocker />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  card: { width: '100%', maxWidth: 360, borderRadius: RADII.sheet },
}));
