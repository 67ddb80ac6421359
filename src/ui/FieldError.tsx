import { Icon } from './Icon';
import { Row } from './Row';
import { STATUS_ICONS } from './statusIcons';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string | undefined;
  isOnHero?: boolean;
}

export function FieldError({ message, isOnHero }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  const color = isOnHero ? 'heroDanger' : 'danger';
  return (
    <Row gap="sm">
      <Icon icon={STATUS_ICONS.danger} size={16} color={color} />
      <Text role="alert" variant="caption" color={color}>
        {message}
      </Text>
    </Row>
  );
}
