import { View } from 'react-native';
import { Card } from './Card';
import { OptionRow, type Option } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

export interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title'
> {
  options: readonly Option<Value>[];
  selectedValue?: Value;
  /** Called after `onClose`, so it may open another sheet through the same state. */
  onSelect: (value: Value) => void;
}

/** A short single-choice list. Choosing an option closes it. */
export function OptionSheet<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectValue(value: Value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <Card padding="xs">
        <View role="radiogroup">
          {options.map(option => (
            <OptionRow
              key={option.value}
              option={option}
              isSelected={option.value === selectedValue}
              onSelect={selectValue}
            />
          ))}
        </View>
      </Card>
    </Sheet>
  );
}
