import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NewRewardCards } from '../../components/NewRewardCards';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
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

/** The frozen photo with its candidates or, when it has none, with manual entry. */
export function ScanReview({ draft, onRetake }: ScanReviewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const remainingScanCount = useRemainingScanCount();
  const [outcome, setOutcome] = useState<Recognition['outcome']>();
  const isRecognizing = outcome === undefined;
  const newRewardIds = useScanCounter(outcome === 'recognized');

  function applyRecognition(recognition: Recognition): void {
    setOutcome(recognition.outcome);
    const [topCandidate] = recognition.candidates;
    if (topCandidate && !draft.estimate) {
      draft.selectItem(topCandidate.item);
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
    if (!isRecognizing) {
      draft.saveDraft(outcome === 'recognized' ? 'scan' : 'manual');
    }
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
      <RecognitionSection draft={draft} onRecognitionShown={applyRecognition} />
      <ProductActions draft={draft} isEstimatePending={isRecognizing} />
    </ReviewLayout>
  );
}

const styles = StyleSheet.create({
  retakeButton: { flexGrow: 1 },
  confirmButton: { flexGrow: 6 },
});
