import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Decision } from '../../../domain/calculation/Calculation';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { SPACING } from '../../../ui/tokens';

/** In a narrower window each icon moves above its label, so that the buttons stay on one line. */
const MIN_INLINE_WINDOW_WIDTH = 380;

const BUTTONS = [
  {
    decision: 'skipped',
    labelKey: 'decision.skip',
    icon: PiggyBank,
    variant: 'success',
  },
  {
    decision: 'deferred',
    labelKey: 'decision.wait',
    icon: Timer,
    variant: 'warning',
  },
  {
    decision: 'purchased',
    labelKey: 'decision.buy',
    icon: ShoppingBag,
    variant: 'secondary',
  },
] as const;

interface DecisionButtonsProps {
  selectedDecision: Decision;
  onSelect: (decision: Decision) => void;
}

export function DecisionButtons({
  selectedDecision,
  onSelect,
}: DecisionButtonsProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();

  return (
    <ButtonRow>
      {BUTTONS.map(({ decision, labelKey, icon, variant }) => (
        <Button
          key={decision}
          label={t(labelKey)}
          icon={icon}
          variant={variant}
          isSelected={decision === selectedDecision}
          onPress={() => onSelect(decision)}
          style={
            width < MIN_INLINE_WINDOW_WIDTH * fontScale
              ? styles.stacked
              : styles.inline
          }
        />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  inline: { gap: 6, paddingHorizontal: SPACING.xs },
  stacked: { flexDirection: 'column', gap: 2, paddingHorizontal: SPACING.xs },
});
