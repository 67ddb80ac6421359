import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { FormSheet } from '../../../components/FormSheet';
import type { Calculation } from '../../../domain/calculation/Calculation';
import { useFormatter } from '../../../i18n/useFormatter';
import { formatTimePerUse } from './formatTimePerUse';
import { PerspectiveRow } from './PerspectiveRow';
import { UseCountForm } from './UseCountForm';

export function UseCountRow({ calculation }: { calculation: Calculation }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const [isEditing, setIsEditing] = useState(false);
  const { expectedUseCount } = calculation;
  const closeForm = () => setIsEditing(false);

  return (
    <>
      <PerspectiveRow
        icon={Repeat}
        label={
          expectedUseCount
            ? t('decision.uses.count', { count: expectedUseCount })
            : t('decision.uses.title')
        }
        value={
          formatTimePerUse(calculation, formatter) ?? t('decision.uses.add')
        }
        onPress={() => setIsEditing(true)}
      />
      <FormSheet
        isOpen={isEditing}
        onClose={closeForm}
        title={t('decision.uses.title')}
      >
        <UseCountForm calculation={calculation} onSaved={closeForm} />
      </FormSheet>
    </>
  );
}
