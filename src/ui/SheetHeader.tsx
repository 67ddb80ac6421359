import X from 'lucide-react-native/icons/x';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { useTheme } from './useTheme';

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps) {
  const { closeLabel } = useTheme();
  return (
    <Row justify="between">
      <Text role="heading" aria-level={2} variant="subtitle">
        {title}
      </Text>
      <IconButton icon={X} label={closeLabel} onPress={onClose} />
    </Row>
  );
}
