import { describeCalculation } from '../../components/describeCalculation';
import {
  countWaitDays,
  type DeferredCalculation,
} from '../../domain/calculation/deferral';
import { useToday } from '../../hooks/useToday';
import { useFormatter } from '../../i18n/useFormatter';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { IllustrationTile } from '../../ui/IllustrationTile';
import { PressableScale } from '../../ui/PressableScale';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface DueDecisionQuestionProps {
  calculation: DeferredCalculation;
  /** The number of ended waits that follow this one. */
  remainingCount: number;
  onDecide: (decision: 'skipped' | 'purchased') => void;
}

export function DueDecisionQuestion({
  calculation,
  remainingCount,
  onDecide,
}: DueDecisionQuestionProps) {
  const { t, language, formatMoney, formatWorkTime } = useFormatter();
  const navigation = useRootNavigation();
  const waitedDayCount = countWaitDays(calculation, useToday());
  const { id, price, currency, minutes, profileSnapshot } = calculation;
  const { name, illustration } = describeCalculation(calculation, language);

  return (
    <Card>
      <PressableScale
        onPress={() => navigation.navigate('Result', { calculationId: id })}
      >
        <Row>
          <IllustrationTile name={illustration} />
          <Stack flex={1} gap="none">
            <Text variant="bodyStrong">
              {name
                ? t('decision.due.named', { name })
                : t('decision.due.unnamed', {
                    price: formatMoney(price, currency),
                  })}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('decision.due.waited', { count: waitedDayCount })} ·{' '}
              {formatWorkTime(minutes, profileSnapshot)}
            </Text>
          </Stack>
        </Row>
      </PressableScale>
      <ButtonRow>
        <Button
          isCompact
          variant="success"
          label={t('decision.skip')}
          onPress={() => onDecide('skipped')}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('decision.buy')}
          onPress={() => onDecide('purchased')}
        />
      </ButtonRow>
      {remainingCount > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('decision.due.remaining', { count: remainingCount })}
        </Text>
      )}
    </Card>
  );
}
