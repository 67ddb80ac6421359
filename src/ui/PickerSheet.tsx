import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OptionSheetProps } from './OptionSheet';
import { PickerList, type PickerOption } from './PickerList';
import { SearchField, type SearchFieldProps } from './SearchField';
import { SheetHeader } from './SheetHeader';
import { SheetModal } from './SheetModal';
import { Stack } from './Stack';
import { SCREEN_GUTTER, SPACING } from './tokens';

interface PickerSheetProps<Value> extends OptionSheetProps<Value> {
  /** The options that match `query`. The caller filters them. */
  options: readonly PickerOption<Value>[];
  query: string;
  /** Also called with an empty string when the user closes the sheet or chooses an option. */
  onQueryChange: (query: string) => void;
  searchLabel: string;
  clearSearchLabel: string;
  emptyMessage: string;
  /** A `Notice` shown above the options. */
  notice?: ReactElement;
}

/** A full-height, searchable single-choice list. Choosing an option closes it. */
export function PickerSheet<Value extends string>({
  isOpen,
  onClose,
  title,
  query,
  onQueryChange,
  searchLabel,
  clearSearchLabel,
  notice,
  onSelect,
  ...listProps
}: PickerSheetProps<Value>) {
  if (!isOpen) {
    return null;
  }

  function closeSheet() {
    onQueryChange('');
    onClose();
  }

  function selectValue(value: Value) {
    closeSheet();
    onSelect(value);
  }

  return (
    <SheetModal title={title} onClose={closeSheet} isFullHeight>
      <Stack style={styles.header}>
        <SheetHeader title={title} onClose={closeSheet} />
        <PortalSearchField
          label={searchLabel}
          clearLabel={clearSearchLabel}
          value={query}
          onChangeText={onQueryChange}
        />
        {notice}
      </Stack>
      <PickerList {...listProps} onSelect={selectValue} />
    </SheetModal>
  );
}

/**
 * Keeps its own copy of the text. Props cross the sheet's portal one render late, which would move
 * the cursor and interrupt Japanese input composition.
 */
function PortalSearchField({
  value,
  onChangeText,
  ...props
}: SearchFieldProps) {
  const [text, setText] = useState(value);

  function changeText(nextText: string) {
    setText(nextText);
    onChangeText(nextText);
  }

  return <SearchField {...props} value={text} onChangeText={changeText} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
});
