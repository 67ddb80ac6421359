import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PriceCurrencySelector } from '../../components/PriceCurrencySelector';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { SPACING } from '../../ui/tokens';
import { CatalogSearchSheet } from './CatalogSearchSheet';
import type { PriceDraft } from './usePriceDraft';

interface ProductActionsProps {
  draft: PriceDraft;
  isEstimatePending?: boolean;
}

/** The row under the products: the catalog search and, for a typed price, its currency. */
export function ProductActions({
  draft,
  isEstimatePending,
}: ProductActionsProps) {
  const { t } = useTranslation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const selectedItem = draft.estimate?.item;

  return (
    <Row canWrap gap="xs" justify="between">
      <Button
        isCompact
        variant="text"
        icon={Search}
        label={t(
          selectedItem || isEstimatePending
            ? 'scanner.search.somethingElse'
            : 'scanner.search.lookUp',
        )}
        onPress={() => setIsSearchOpen(true)}
        style={styles.searchButton}
      />
      {/* With an item, the price field shows the work time in place of this selector. */}
      {selectedItem && !draft.isEstimated && (
        <PriceCurrencySelector
          currency={draft.currency}
          onSelect={draft.selectCurrency}
        />
      )}
      {isSearchOpen && (
        <CatalogSearchSheet
          selectedItem={selectedItem}
          onSelect={draft.selectItem}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  searchButton: { paddingHorizontal: SPACING.sm },
});
