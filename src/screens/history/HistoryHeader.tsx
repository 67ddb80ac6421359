import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CALCULATION_SOURCES } from '../../domain/calculation/Calculation';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import { TabHeader } from '../../ui/TabHeader';
import { SCREEN_GUTTER, SPACING } from '../../ui/tokens';
import { HistoryMenu } from './HistoryMenu';
import type { HistoryFilter, SourceFilter } from './useHistoryFilter';

const SOURCE_FILTERS: SourceFilter[] = ['all', ...CALCULATION_SOURCES];

export function HistoryHeader({ filter }: { filter: HistoryFilter }) {
  const { t } = useTranslation();
  return (
    <>
      {filter.query === undefined ? (
        <TabHeader
          title={t('tabs.history')}
          actions={
            <>
              <IconButton
                icon={Search}
                label={t('common.search')}
                onPress={() => filter.setQuery('')}
              />
              <HistoryMenu />
            </>
          }
        />
      ) : (
        <Row gap="sm">
          <IconButton
            isDirectional
            icon={ChevronLeft}
            label={t('history.closeSearch')}
            onPress={() => filter.setQuery(undefined)}
          />
          <SearchField
            autoFocus
            label={t('history.searchLabel')}
            clearLabel={t('common.clearSearch')}
            value={filter.query}
            onChangeText={filter.setQuery}
            style={styles.searchField}
          />
        </Row>
      )}
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('history.filter.label')}
        keyboardShouldPersistTaps="handled"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.chipScrollView}
        contentContainerStyle={styles.chips}
      >
        {SOURCE_FILTERS.map(source => (
          <Chip
            key={source}
            label={t(`history.filter.${source}`)}
            isSelected={source === filter.source}
            onPress={() => filter.setSource(source)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { flex: 1 },
  chipScrollView: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  chips: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});
