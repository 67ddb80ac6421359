import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrations';
import { Pill } from './Pill';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  illustration?: IllustrationName;
  /** Makes the chip a radio button. Leave it undefined for a plain action. */
  isSelected?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function Chip({ label, illustration, isSelected, ...props }: ChipProps) {
  return (
    <Pill
      {...props}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hapticEffect="selection"
      variant={isSelected ? 'inverse' : 'surface'}
    >
      {illustration && <Illustration name={illustration} size={20} />}
      <Text
        variant="label"
        align="center"
        color={isSelected ? 'onInverseSurface' : 'text'}
      >
        {label}
      </Text>
    </Pill>
  );
}
