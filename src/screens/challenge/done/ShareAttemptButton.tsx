import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { SharePreview } from '../../../components/SharePreview';
import type { ChallengeAttempt } from '../../../domain/challenge/ChallengeAttempt';
import { useStreak } from '../../../hooks/useStreak';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { formatChallengeShareText } from './formatChallengeShareText';

export function ShareAttemptButton({ attempt }: { attempt: ChallengeAttempt }) {
  const formatter = useFormatter();
  const streak = useStreak(attempt.date);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const label = formatter.t('common.share');

  return (
    <>
      <Button
        isCompact
        variant="tonal"
        icon={Share}
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={label}>
        <SharePreview
          text={formatChallengeShareText(attempt, streak, formatter)}
          onShared={closeSheet}
        />
      </Sheet>
    </>
  );
}
