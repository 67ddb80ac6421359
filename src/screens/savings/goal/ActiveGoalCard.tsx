import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { formatGoalProgress } from '../../../components/goal/formatGoalProgress';
import { getGoalIllustration } from '../../../components/goal/goalIllustrations';
import { useWorkTimeText } from '../../../components/goal/useWorkTimeText';
import { getGoalProgress } from '../../../domain/goal/getGoalProgress';
import type { SavingsGoal } from '../../../domain/goal/SavingsGoal';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { CellRow } from '../../../ui/CellRow';
import { HeroCard } from '../../../ui/HeroCard';
import { Illustration } from '../../../ui/Illustration';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';

const CELL_COUNT = 10;
/** A longer name would fill the card at the large size. */
const MAX_LARGE_NAME_LENGTH = 30;

interface ActiveGoalCardProps {
  goal: SavingsGoal;
  onAddContribution: () => void;
  onShowContributions: () => void;
}

export function ActiveGoalCard({
  goal,
  onAddContribution,
  onShowContributions,
}: ActiveGoalCardProps) {
  const formatter = useFormatter();
  const { t, formatMoney } = formatter;
  const { remainingAmount, savedFraction } = getGoalProgress(goal);
  const remainder =
    useWorkTimeText(remainingAmount, goal.currency) ??
    formatMoney(remainingAmount, goal.currency);

  return (
    <HeroCard>
      <Row>
        <Stack accessible flex={1} gap="xs">
          <Text variant="caption" color="onHeroSecondary">
            {t(`savings.goal.heading.${goal.kind}`)}
          </Text>
          <Text
            variant={
              goal.name.length > MAX_LARGE_NAME_LENGTH
                ? 'heading'
                : 'numericValue'
            }
            color="onHero"
            style={styles.name}
          >
            {goal.name}
          </Text>
        </Stack>
        <Illustration name={getGoalIllustration(goal)} size={60} />
      </Row>
      <CellRow
        cellCount={CELL_COUNT}
        filledCount={savedFraction * CELL_COUNT}
      />
      <Row canWrap justify="between" style={styles.figures}>
        <Text variant="bodyStrong" color="onHero">
          {formatGoalProgress(goal, formatter)}
        </Text>
        <Text color="onHeroSecondary">
          {t('savings.goal.remaining', { remainder })}
        </Text>
      </Row>
      <ButtonRow>
        <Button
          isCompact
          variant="hero"
          icon={Plus}
          label={t('savings.contribution.addDirect')}
          onPress={onAddContribution}
        />
        {goal.contributions.length > 0 && (
          <Button
            isCompact
            variant="heroSecondary"
            label={t('savings.contribution.list')}
            onPress={onShowContributions}
          />
        )}
      </ButtonRow>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // iOS clips the accent of a capital letter on the first line of large text.
  name: { paddingTop: 2 },
  figures: { rowGap: 0, marginBottom: SPACING.xs },
});
