import { useState } from 'react';
import { SharePreview } from '../../components/SharePreview';
import type { Calculation } from '../../domain/calculation/Calculation';
import { useFormatter } from '../../i18n/useFormatter';
import { ListGroup } from '../../ui/ListGroup';
import { SwitchRow } from '../../ui/SwitchRow';
import { formatShareText } from './formatShareText';

interface ResultSharePreviewProps {
  calculation: Calculation;
  onShared: () => void;
}

export function ResultSharePreview({
  calculation,
  onShared,
}: ResultSharePreviewProps) {
  const formatter = useFormatter();
  const [isPriceIncluded, setIsPriceIncluded] = useState(false);

  return (
    <SharePreview
      text={formatShareText(calculation, isPriceIncluded, formatter)}
      onShared={onShared}
    >
      <ListGroup>
        <SwitchRow
          title={formatter.t('result.share.includePrice')}
          subtitle={formatter.t('result.share.includePriceHint')}
          value={isPriceIncluded}
          onValueChange={setIsPriceIncluded}
        />
      </ListGroup>
    </SharePreview>
  );
}
