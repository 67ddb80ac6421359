import { useTranslation } from 'react-i18next';
import { AttemptBadge } from '../../components/AttemptBadge';
import { getDailyChallengeItem } from '../../data/challengeItems';
import { useChallengeAttempt } from '../../hooks/useChallengeAttempt';
import { useStreak } from '../../hooks/useStreak';
import { useToday } from '../../hooks/useToday';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { IllustrationTile } from '../../ui/IllustrationTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';

export function ChallengeCard() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const attempt = useChallengeAttempt(today);
  const streak = useStreak(today);
  const openChallenge = () =>
    navigation.navigate('Tabs', { screen: 'Challenge' });
  const rowProps = {
    title: t('challenge.card.title'),
    leading: (
      <IllustrationTile name={getDailyChallengeItem(today).illustration} />
    ),
  };

  return (
    <ListGroup>
      {attempt ? (
        <ListRow
          {...rowProps}
          subtitle={t('challenge.card.done')}
          trailing={<AttemptBadge attempt={attempt} />}
          onPress={openChallenge}
        />
      ) : (
        <ListRow
          {...rowProps}
          subtitle={
            streak > 0
              ? t('challenge.card.keepStreak', { count: streak })
              : t('challenge.card.startStreak')
          }
          trailing={
            <Button
              isCompact
              variant="tonal"
              label={t('challenge.card.play')}
              onPress={openChallenge}
            />
          }
        />
      )}
    </ListGroup>
  );
}
