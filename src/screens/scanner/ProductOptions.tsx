import { useTranslation } from 'react-i18next';
import { Stack } from '../../ui/Stack';
import { ProductCard } from './ProductCard';
import type { ScanCandidate } from './toScanCandidates';
import type { PriceDraft } from './usePriceDraft';

interface ProductOptionsProps {
  draft: PriceDraft;
  candidates?: ScanCandidate[];
}

/** Chooses the draft's item among `candidates` and the item from the catalog search, if any. */
export function ProductOptions({
  draft,
  candidates = [],
}: ProductOptionsProps) {
  const { t } = useTranslation();
  // The draft takes the top candidate one render after it appears.
  const selectedItem = draft.estimate?.item ?? candidates[0]?.item;
  if (!selectedItem) {
    return null;
  }
  const isCandidateSelected = candidates.some(
    ({ item }) => item === selectedItem,
  );

  return (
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
  );
}
