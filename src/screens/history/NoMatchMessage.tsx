import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { StateMessage } from '../../ui/StateMessage';
import { SPACING } from '../../ui/tokens';
import type { HistoryFilter } from './useHistoryFilter';

export function NoMatchMessage({ filter }: { filter: HistoryFilter }) {
  const { t } = useTranslation();
  const { source, query, resetFilter } = filter;
  const cause = query || source === 'all' ? 'search' : source;
  return (
    <StateMessage
      illustration="magnifying_glass_tilted_left"
      title={t('history.noMatch.title')}
      message={t(`history.noMatch.${cause}`)}
      style={styles.message}
    >
      <Button
        variant="tonal"
        label={t('history.noMatch.showAll')}
        onPress={resetFilter}
      />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 0, paddingBottom: SPACING.xxl },
});
