import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Text } from './Text';

interface DropdownPillProps {
  /** What is being chosen. Screen readers announce "label, value". */
  label: string;
  value: string;
  onPress: () => void;
  variant?: 'surface' | 'hero';
}

export function DropdownPill({
  label,
  value,
  onPress,
  variant = 'surface',
}: DropdownPillProps) {
  const color = variant === 'hero' ? 'onHero' : 'text';
  return (
    <Pill variant={variant} aria-label={`${label}, ${value}`} onPress={onPress}>
      <Text variant="label" color={color}>
        {value}
      </Text>
      <Icon icon={ChevronDown} size={16} color={color} />
    </Pill>
  );
}
