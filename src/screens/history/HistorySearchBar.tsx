import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import type { HistoryFilter } from './useHistoryFilter';

export function HistorySearchBar({ filter }: { filter: HistoryFilter }) {
  const { t } = useTranslation();
  const { query = '', setQuery } = filter;
  const closeSearch = useCallback(() => setQuery(undefined), [setQuery]);
  useAndroidBackButton(closeSearch);

  return (
    <Row gap="sm">
      <IconButton
        isDirectional
        icon={ChevronLeft}
        label={t('history.closeSearch')}
        onPress={closeSearch}
      />
      <SearchField
        autoFocus
        label={t('history.searchLabel')}
        clearLabel={t('common.clearSearch')}
        value={query}
        onChangeText={setQuery}
        style={styles.field}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
