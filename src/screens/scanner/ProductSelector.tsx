import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PriceCurrencySelector } from '../../components/PriceCurrencySelector';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { SPACING } from '../../ui/tokens';
import { CatalogSearchSheet } from './CatalogSearchSheet';
import { ProductCard } from './ProductCard';
import type { ScanCandidate } from './toScanCandidates';
import type { PriceDraft } from './usePriceDraft';

interface ProductSelectorProps {
  draft: PriceDraft;
  candidates?: ScanCandidate[];
}

/** Chooses the draft's item, among `candidates` or from the whole catalog. */
export function ProductSelector({
  draft,
  candidates = [],
}: ProductSelectorProps) {
  const { t } = useTranslation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const selectedItem = draft.estimate?.item;
  const isCandidateSelected = candidates.some(
    ({ item }) => item === selectedItem,
  );

  return (
    <Stack gap="xs">
      {selectedItem && (
        <Stack
          role="radiogroup"
          aria-label={t('scanner.candidates.label')}
          gap="sm"
        >
          {candidates.map(({ item, confidence }) => (
            <ProductCard
              key={item.id}
              item={item}
              confidence={confidence}
              isSelected={item === selectedItem}
              onSelect={draft.selectItem}
            />
          ))}
          {!isCandidateSelected && (
            <ProductCard
              item={selectedItem}
              isSelected
              onSelect={draft.selectItem}
            />
          )}
        </Stack>
      )}
      <Row canWrap gap="xs" justify="between">
        <Button
          isCompact
          variant="text"
          icon={Search}
          label={t(
            selectedItem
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
      </Row>
      {isSearchOpen && (
        <CatalogSearchSheet
          selectedItem={selectedItem}
          onSelect={draft.selectItem}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  searchButton: { paddingHorizontal: SPACING.sm },
});
