import { startTransition, useContext, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { CandidateSkeleton } from './CandidateSkeleton';
import { ProductOptions } from './ProductOptions';
import type { Recognition } from './recognizeProduct';
import { ScanContext } from './ScanContext';
import type { PriceDraft } from './usePriceDraft';

const TITLE_KEYS = {
  pending: 'scanner.status.recognizing',
  recognized: 'scanner.candidates.title',
  unrecognized: 'scanner.unrecognized.title',
  recognitionFailed: 'scanner.recognitionFailed.title',
} as const;

interface RecognitionSectionProps {
  draft: PriceDraft;
  /** Called once, after the render that shows `recognition`. */
  onRecognitionShown: (recognition: Recognition) => void;
}

/** The outcome of the recognition, with its candidates. */
export function RecognitionSection({
  draft,
  onRecognitionShown,
}: RecognitionSectionProps) {
  const { t, language } = useFormatter();
  const { recognition } = useContext(ScanContext);
  const outcome = recognition?.outcome ?? 'pending';
  const title = t(TITLE_KEYS[outcome]);
  const topName = recognition?.candidates[0]?.item.names[language];
  const announcement = topName
    ? t('scanner.candidates.announcement', { name: topName })
    : title;
  useAnnouncement(recognition && announcement);

  const reportRecognition = useEffectEvent(onRecognitionShown);
  useEffect(() => {
    if (recognition) {
      // A transition lets the candidates reach the screen before the rest of the review renders.
      startTransition(() => reportRecognition(recognition));
    }
  }, [recognition]);

  return (
    <>
      <Stack gap="xs" style={styles.heading}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {(outcome === 'unrecognized' || outcome === 'recognitionFailed') && (
          <Text color="textSecondary">{t(`scanner.${outcome}.message`)}</Text>
        )}
      </Stack>
      {recognition ? (
        <ProductOptions draft={draft} candidates={recognition.candidates} />
      ) : (
        <CandidateSkeleton />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.xs },
});
