import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import type { IllustrationName } from '../../ui/illustrations';
import { IllustrationTile } from '../../ui/IllustrationTile';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/tones';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface OutcomeCardProps {
  illustration: IllustrationName;
  tone: Tone;
  title: string;
  message: string;
  onUndo: () => void;
  children?: ReactNode;
}

/** Confirms a decision, and holds the controls that follow from it. */
export function OutcomeCard({
  illustration,
  tone,
  title,
  message,
  onUndo,
  children,
}: OutcomeCardProps) {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <Card testID="decision-outcome">
      <Row>
        <IllustrationTile name={illustration} tone={tone} />
        <Stack accessible flex={1} gap="none">
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Stack>
        <IconButton
          icon={Undo2}
          isDirectional
          label={t('decision.undo')}
          onPress={onUndo}
        />
      </Row>
      {children}
    </Card>
  );
}
