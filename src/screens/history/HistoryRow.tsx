import { memo, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CalculationRow } from '../../components/CalculationRow';
import type { Calculation } from '../../domain/calculation/Calculation';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions } from '../../hooks/useAppStore';
import { Divider } from '../../ui/Divider';
import { ListGroupItem } from '../../ui/ListGroupItem';
import { SPACING } from '../../ui/tokens';
import { useToast } from '../../ui/useToast';
import { SwipeToDelete } from './SwipeToDelete';

interface HistoryRowProps {
  calculation: Calculation;
  isFirst: boolean;
  isLast: boolean;
  isOpen: boolean;
  setOpenRowId: Dispatch<SetStateAction<string | undefined>>;
}

function DeletableRow({
  calculation,
  isFirst,
  isLast,
  isOpen,
  setOpenRowId,
}: HistoryRowProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { deleteCalculation } = useAppActions();
  const runAction = useActionRunner();
  const { id } = calculation;

  function deleteEntry() {
    runAction(async () => {
      await deleteCalculation(id);
      showToast({ message: t('history.deleted') });
    });
  }

  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete
        isOpen={isOpen}
        onOpen={() => setOpenRowId(id)}
        onClose={() =>
          setOpenRowId(openId => (openId === id ? undefined : openId))
        }
        onDelete={deleteEntry}
      >
        {!isFirst && <Divider style={styles.divider} />}
        <CalculationRow
          calculation={calculation}
          dateStyle="time"
          hasBadge
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') {
              deleteEntry();
            }
          }}
        />
      </SwipeToDelete>
    </ListGroupItem>
  );
}

export const HistoryRow = memo(DeletableRow);

const styles = StyleSheet.create({
  divider: { marginHorizontal: SPACING.lg },
});
