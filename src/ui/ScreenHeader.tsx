import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { MIN_TOUCH_SIZE } from './tokens';

interface ScreenHeaderProps {
  title: string;
  backLabel: string;
  onBack: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  backLabel,
  onBack,
  actions,
}: ScreenHeaderProps) {
  return (
    <Row gap="sm">
      <IconButton
        icon={ChevronLeft}
        isDirectional
        label={backLabel}
        onPress={onBack}
      />
      <Text
        role="heading"
        variant="heading"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <Row gap="sm" justify="end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // Mirrors the back button's width, which centres the title.
  actions: { minWidth: MIN_TOUCH_SIZE },
});
