import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { CloseButton } from './CloseButton';
import { PriceEditor } from './PriceEditor';
import { ProductActions } from './ProductActions';
import { ProductOptions } from './ProductOptions';
import type { PriceDraft } from './usePriceDraft';

/** In a shorter window, the full-size illustration would push the price field out of view. */
const MIN_FULL_LAYOUT_HEIGHT = 700;

const ILLUSTRATIONS = {
  permissionDenied: 'camera',
  noCamera: 'camera',
  cameraFailed: 'camera',
  captureFailed: 'camera_with_flash',
  modelFailed: 'magnifying_glass_tilted_left',
  scanLimit: 'crescent_moon',
} as const;

interface ManualEntryViewProps {
  reason: keyof typeof ILLUSTRATIONS;
  /** The way back to scanning, if there is one. */
  action?: { label: string; onPress: () => void };
  draft: PriceDraft;
}

/** Explains why there is no photo to scan, and takes a price instead. */
export function ManualEntryView({
  reason,
  action,
  draft,
}: ManualEntryViewProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  function convertPrice(): void {
    draft.saveDraft('manual');
  }

  return (
    <Screen
      header={<CloseButton />}
      footer={<Button label={t('common.convert')} onPress={convertPrice} />}
    >
      <Stack justify="center" style={styles.content}>
        <StateMessage
          isCompact={height < MIN_FULL_LAYOUT_HEIGHT}
          style={styles.message}
          illustration={ILLUSTRATIONS[reason]}
          title={t(`scanner.${reason}.title`)}
          message={t(`scanner.${reason}.message`)}
        />
        {action && (
          <Stack gap="lg">
            <Button variant="tonal" {...action} />
            <Text variant="caption" color="textSecondary" align="center">
              {t('scanner.price.orEnter')}
            </Text>
          </Stack>
        )}
        <Stack gap="xs">
          <PriceEditor draft={draft} onSubmit={convertPrice} />
          <ProductOptions draft={draft} />
          <ProductActions draft={draft} />
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  message: { flexGrow: 0, paddingTop: 0, paddingBottom: SPACING.xs },
});
