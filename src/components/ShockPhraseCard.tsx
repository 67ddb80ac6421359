import { useState, type ReactNode } from 'react';
import type { Calculation } from '../domain/calculation/Calculation';
import { formatShockPhrase } from '../i18n/formatShockPhrase';
import { useFormatter } from '../i18n/useFormatter';
import { Card } from '../ui/Card';
import { Illustration } from '../ui/Illustration';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useIsNarrowWindow } from '../ui/useIsNarrowWindow';

export function ShockPhraseCard({
  calculation,
  action,
}: {
  calculation: Calculation;
  action?: ReactNode;
}) {
  const formatter = useFormatter();
  // In a narrow window the phrase needs the illustration's width to fit on three lines.
  const isNarrow = useIsNarrowWindow();
  const phrase = formatShockPhrase(calculation, formatter);
  const [initialPhraseId] = useState(calculation.phraseId);
  const isPhraseReplaced = calculation.phraseId !== initialPhraseId;
  useAnnouncement(isPhraseReplaced ? phrase : undefined);

  return (
    <Card tone="warning" padding="md">
      <Row gap="sm">
        {!isNarrow && <Illustration name="astonished_face" size={40} />}
        <Stack flex={1}>
          <Text variant="bodyStrong" testID="shock-phrase">
            {phrase}
          </Text>
        </Stack>
        {action}
      </Row>
    </Card>
  );
}
