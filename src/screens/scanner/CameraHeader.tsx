import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FREE_DAILY_SCAN_LIMIT } from '../../domain/premium/ScanCounter';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADII, SCREEN_GUTTER, SPACING } from '../../ui/tokens';
import { CloseButton } from './CloseButton';
import { useRemainingScanCount } from './useRemainingScanCount';

/** Excludes the top safe-area inset. */
export const CAMERA_HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

/** The controls and the light status bar over the live preview or the frozen photo. */
export function CameraHeader({ action }: { action?: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const remainingScanCount = useRemainingScanCount();

  return (
    <Row
      gap="sm"
      justify="between"
      style={[styles.header, { marginTop: insets.top }]}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <CloseButton variant="hero" />
      {remainingScanCount !== undefined && (
        <View style={styles.scanCount}>
          <Text
            variant="captionStrong"
            color="onHero"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {t('scanner.scansLeft', {
              remaining: remainingScanCount,
              limit: FREE_DAILY_SCAN_LIMIT,
            })}
          </Text>
        </View>
      )}
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { minHeight: CAMERA_HEADER_HEIGHT, paddingHorizontal: SCREEN_GUTTER },
  scanCount: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.heroSurface,
    backgroundColor: colors.backdrop,
  },
  // Mirrors the close button's width, which centres the scan count.
  action: { width: MIN_TOUCH_SIZE },
}));
