import { StyleSheet } from 'react-native';
import { ButtonRow } from './ButtonRow';
import { Chip } from './Chip';
import type { IllustrationName } from './illustrations';
import { Row } from './Row';

interface ChipGroupProps<Value> {
  /** Accessibility label of the group. */
  label: string;
  options: readonly {
    value: Value;
    label: string;
    illustration?: IllustrationName;
  }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  hasEqualWidths?: boolean;
  isDisabled?: boolean;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
  hasEqualWidths,
  isDisabled,
}: ChipGroupProps<Value>) {
  const chips = options.map(option => (
    <Chip
      key={option.value}
      label={option.label}
      illustration={option.illustration}
      isSelected={option.value === selectedValue}
      isDisabled={isDisabled}
      onPress={() => onSelect(option.value)}
    />
  ));

  return hasEqualWidths ? (
    <ButtonRow role="radiogroup" aria-label={label} style={styles.group}>
      {chips}
    </ButtonRow>
  ) : (
    <Row
      role="radiogroup"
      aria-label={label}
      canWrap
      gap="sm"
      style={styles.group}
    >
      {chips}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Each chip's touch target already adds space above and below it.
  group: { rowGap: 2 },
});
