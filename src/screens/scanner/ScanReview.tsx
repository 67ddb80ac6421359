import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NewRewardCards } from '../../components/NewRewardCards';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useHaptics } from '../../ui/useHaptics';
import { PriceEditor } from './PriceEditor';
import { ProductActions } from './ProductActions';
import { RecognitionSection } from './RecognitionSection';
import type { Recognition } from './recognizeProduct';
import { ReviewLayout } from './ReviewLayout';
import type { PriceDraft } from './usePriceDraft';
import { useRemainingScanCount } from './useRemainingScanCount';
import { useScanCounter } from './useScanCounter';

interface ScanReviewProps {
  draft: PriceDraft;
  onRetake: () => void;
}

function ScanReviewContent({ draft, onRetake }: ScanReviewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { playHapticEffect } = useHaptics();
  const remainingScanCount = useRemainingScanCount();
  const { newRewardIds, countScan } = useScanCounter();
  const [outcome, setOutcome] = useState<Recognition['outcome']>();
  const isRecognizing = outcome === undefined;

  function applyRecognition(recognition: Recognition): void {
    setOutcome(recognition.outcome);
    const [topCandidate] = recognition.candidates;
    if (topCandidate && navigation.isFocused()) {
      draft.selectItem(draft.estimate?.item ?? topCandidate.item);
      playHapticEffect('success');
      countScan();
    }
  }

  // The Paywall opens over the review, so the estimate of the last free scan is kept.
  function retakePhoto(): void {
    if (remainingScanCount === 0) {
      navigation.navigate('Paywall', { reason: 'scanLimit' });
    } else {
      onRetake();
    }
  }

  function confirmPrice(): void {
    draft.saveDraft(outcome === 'recognized' ? 'scan' : 'manual');
  }

  return (
    <ReviewLayout
      editor={
        <PriceEditor
          draft={draft}
          isEstimatePending={isRecognizing}
          onSubmit={confirmPrice}
        />
      }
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
            isDisabled={isRecognizing}
            onPress={confirmPrice}
            style={styles.confirmButton}
          />
        </>
      }
    >
      <NewRewardCards rewardIds={newRewardIds} />
      <RecognitionSection draft={draft} onShow={applyRecognition} />
      <ProductActions draft={draft} isEstimatePending={isRecognizing} />
    </ReviewLayout>
  );
}

/** The frozen photo with its candidates or, when it has none, with manual entry. */
export const ScanReview = memo(ScanReviewContent);

const styles = StyleSheet.create({
  retakeButton: { flexGrow: 1 },
  confirmButton: { flexGrow: 6 },
});
