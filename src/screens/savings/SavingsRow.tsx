import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CalculationRow } from '../../components/CalculationRow';
import type { Calculation } from '../../domain/calculation/Calculation';
import { Divider } from '../../ui/Divider';
import { ListGroupItem } from '../../ui/ListGroupItem';
import { SectionHeader } from '../../ui/SectionHeader';
import { SPACING } from '../../ui/tokens';

export interface SavingsRowProps {
  calculation: Calculation;
  isFirst: boolean;
  isLast: boolean;
}

/** A deferred or skipped entry. The first row of a section carries its heading. */
export function SavingsRow({ calculation, isFirst, isLast }: SavingsRowProps) {
  const { t } = useTranslation();
  const isSkipped = calculation.decision === 'skipped';

  return (
    <>
      {isFirst && (
        <View style={styles.heading}>
          <SectionHeader
            title={t(isSkipped ? 'savings.skipped' : 'savings.waiting')}
          />
        </View>
      )}
      <ListGroupItem isFirst={isFirst} isLast={isLast}>
        {!isFirst && <Divider style={styles.divider} />}
        <CalculationRow
          calculation={calculation}
          dateStyle={isSkipped ? 'date' : 'none'}
          hasBadge={!isSkipped}
        />
      </ListGroupItem>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  divider: { marginHorizontal: SPACING.lg },
});
