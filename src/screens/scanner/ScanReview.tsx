import { StyleSheet } from 'react-native';
import { NewRewardCards } from '../../components/NewRewardCards';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useFormatter } from '../../i18n/useFormatter';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { PriceEditor } from './PriceEditor';
import { ProductSelector } from './ProductSelector';
import { ReviewLayout } from './ReviewLayout';
import type { PriceDraft } from './usePriceDraft';
import { useRemainingScanCount } from './useRemainingScanCount';
import type { ScanResult } from './useScan';

interface ScanReviewProps {
  result: ScanResult;
  newRewardIds: string[];
  draft: PriceDraft;
  /** Must be memoised. */
  onRetake: () => void;
}

/** The frozen photo with its candidates or, when it has none, with manual entry. */
export function ScanReview({
  result: { outcome, photoUri, candidates },
  newRewardIds,
  draft,
  onRetake,
}: ScanReviewProps) {
  const { t, language } = useFormatter();
  const navigation = useRootNavigation();
  const remainingScanCount = useRemainingScanCount();
  const isRecognized = outcome === 'recognized';
  const title = isRecognized
    ? t('scanner.candidates.title')
    : t(`scanner.${outcome}.title`);
  const topName = candidates[0]?.item.names[language];
  useAnnouncement(
    topName ? t('scanner.candidates.announcement', { name: topName }) : title,
  );
  useAndroidBackButton(onRetake);

  // The Paywall opens over the review, so the estimate of the last free scan is kept.
  function retakePhoto(): void {
    if (remainingScanCount === 0) {
      navigation.navigate('Paywall', { reason: 'scanLimit' });
    } else {
      onRetake();
    }
  }

  function confirmPrice(): void {
    draft.saveDraft(isRecognized ? 'scan' : 'manual');
  }

  return (
    <ReviewLayout
      photoUri={photoUri}
      editor={<PriceEditor draft={draft} onSubmit={confirmPrice} />}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('scanner.retake')}
            onPress={retakePhoto}
            style={styles.retakeButton}
          />
          <Button
            label={t('common.confirm')}
            onPress={confirmPrice}
            style={styles.confirmButton}
          />
        </>
      }
    >
      <NewRewardCards rewardIds={newRewardIds} />
      <Stack gap="xs" style={styles.heading}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {!isRecognized && (
          <Text color="textSecondary">{t(`scanner.${outcome}.message`)}</Text>
        )}
      </Stack>
      <ProductSelector draft={draft} candidates={candidates} />
    </ReviewLayout>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.xs },
  retakeButton: { flexGrow: 1 },
  confirmButton: { flexGrow: 6 },
});
