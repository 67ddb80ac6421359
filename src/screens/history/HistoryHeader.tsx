import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CALCULATION_SOURCES } from '../../domain/calculation/Calculation';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { TabHeader } from '../../ui/TabHeader';
import { SCREEN_GUTTER } from '../../ui/tokens';
import { HistoryMenu } from './HistoryMenu';
import { HistorySearchBar } from './HistorySearchBar';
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
        <HistorySearchBar filter={filter} />
      )}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.chipScrollView}
        contentContainerStyle={styles.chips}
      >
        <Row role="radiogroup" aria-label={t('history.filter.label')} gap="sm">
          {SOURCE_FILTERS.map(source => (
            <Chip
              key={source}
              label={t(`history.filter.${source}`)}
              isSelected={source === filter.source}
              onPress={() => filter.setSource(source)}
            />
          ))}
        </Row>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  chipScrollView: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  chips: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER },
});
