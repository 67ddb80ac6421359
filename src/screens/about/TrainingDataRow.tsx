import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { CreditRow } from './CreditRow';
import trainingDataSets from './trainingDataSets.json';

export function TrainingDataRow() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('about.trainingData.title');

  return (
    <>
      <ListRow
        title={title}
        subtitle={t('about.trainingData.summary')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={title}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text color="textSecondary">{t('about.trainingData.message')}</Text>
        <ListGroup>
          {trainingDataSets.map(dataSet => (
            <CreditRow key={dataSet.url} credit={dataSet} />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
