import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

interface PrivacyFactProps {
  icon: LucideIcon;
  title: string;
  detail: string;
}

export function PrivacyFact({ icon, title, detail }: PrivacyFactProps) {
  return (
    <Row accessible align="start" style={styles.row}>
      <IconTile icon={icon} />
      <Stack flex={1} gap="none">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
