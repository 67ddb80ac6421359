import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { STATUS_ICONS, type StatusTone } from './statusIcons';
import { Text } from './Text';
import { RADII } from './tokens';
import { TONES } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  /** A `danger` notice is also announced to screen readers. */
  tone?: StatusTone;
  /** Replaces the tone's icon. */
  icon?: LucideIcon;
}

export function Notice({
  message,
  tone = 'neutral',
  icon = STATUS_ICONS[tone],
}: NoticeProps) {
  const { foreground } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <Card tone={tone} padding="md" style={styles.card}>
      <Row gap="sm">
        <Icon icon={icon} size={18} color={foreground} />
        <Text
          role={isAlert ? 'alert' : undefined}
          variant="caption"
          color={foreground}
        >
          {message}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.tile },
});
