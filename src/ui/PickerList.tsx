import {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type FlatListProps,
  type ListRenderItemInfo,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { IllustrationTile } from './IllustrationTile';
import { OptionRow, type Option } from './OptionRow';
import { SectionHeader } from './SectionHeader';
import { IsInsideSheetContext } from './sheetContexts';
import { Stack } from './Stack';
import { Text } from './Text';
import { SCREEN_GUTTER, SPACING } from './tokens';
import { useBottomInset } from './useBottomInset';

export interface PickerOption<Value> extends Option<Value> {
  /** Consecutive options with the same section title share one header. */
  sectionTitle?: string;
}

interface PickerListProps<Value> {
  options: readonly PickerOption<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  emptyMessage: string;
}

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} />;
}

/** A long single-choice list that fills a sheet or a screen. */
export function PickerList<Value extends string>({
  options,
  selectedValue,
  onSelect,
  emptyMessage,
}: PickerListProps<Value>) {
  const bottomInset = useBottomInset();
  const isInsideSheet = useContext(IsInsideSheetContext);
  const listRef = useRef<FlatList & BottomSheetFlatListMethods>(null);
  const firstValue = options[0]?.value;

  // A search puts its best match first.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstValue, options.length]);

  function renderOption({
    item,
    index,
  }: ListRenderItemInfo<PickerOption<Value>>) {
    const isSectionStart =
      item.sectionTitle !== options[index - 1]?.sectionTitle;
    return (
      <>
        {isSectionStart && item.sectionTitle ? (
          <View style={styles.sectionHeader}>
            <SectionHeader title={item.sectionTitle} isSubtle />
          </View>
        ) : null}
        <OptionRow
          option={item}
          isSelected={item.value === selectedValue}
          onSelect={onSelect}
        />
      </>
    );
  }

  const listProps = {
    data: options,
    renderItem: renderOption,
    keyExtractor: option => `${option.sectionTitle}:${option.value}`,
    initialNumToRender: 14,
    windowSize: 7,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'none',
    contentContainerStyle: {
      paddingHorizontal: SCREEN_GUTTER,
      paddingBottom: bottomInset,
    },
    ListEmptyComponent: (
      <Stack align="center" style={styles.emptyState}>
        <IllustrationTile
          name="magnifying_glass_tilted_left"
          size={72}
          tone="primary"
        />
        <Text color="textSecondary" align="center">
          {emptyMessage}
        </Text>
      </Stack>
    ),
  } satisfies FlatListProps<PickerOption<Value>>;

  return isInsideSheet ? (
    <BottomSheetFlatList {...listProps} ref={listRef} />
  ) : (
    <FlatList
      {...listProps}
      ref={listRef}
      renderScrollComponent={renderScrollView}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  emptyState: { padding: SPACING.xl },
});
