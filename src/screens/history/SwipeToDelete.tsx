import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { DirectionView } from '../../ui/DirectionView';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/useTheme';

const ACTION_WIDTH = 88;

interface SwipeToDeleteProps {
  /** True from the start of the swipe until the row has closed. Setting it to false closes the row. */
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A swipe toward the start edge reveals a Delete button at the end edge. */
export function SwipeToDelete({
  isOpen,
  onOpen,
  onClose,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable?.close() : undefined;
  }, [isOpen]);

  // Swipeable measures the action as the gesture starts, so a closed row keeps the empty frame.
  function renderAction() {
    return (
      <View style={[styles.action, isOpen && styles.openAction]}>
        {isOpen && (
          <PressableScale onPress={onDelete} style={styles.button}>
            <Icon icon={Trash2} color="onDanger" />
            <Text
              variant="badge"
              color="onDanger"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {t('common.delete')}
            </Text>
          </PressableScale>
        )}
      </View>
    );
  }

  // Swipeable measures physical positions, and opens only in a left-to-right layout.
  return (
    <DirectionView direction="ltr">
      <Swipeable
        ref={swipeableRef}
        renderLeftActions={direction === 'rtl' ? renderAction : undefined}
        renderRightActions={direction === 'ltr' ? renderAction : undefined}
        overshootLeft={false}
        overshootRight={false}
        onSwipeableOpenStartDrag={onOpen}
        onSwipeableClose={onClose}
      >
        <DirectionView direction={direction} style={styles.content}>
          {children}
        </DirectionView>
      </Swipeable>
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: { width: ACTION_WIDTH },
  openAction: { backgroundColor: colors.danger },
  button: { flex: 1, gap: 2, alignItems: 'center', justifyContent: 'center' },
  content: { backgroundColor: colors.surface },
}));
