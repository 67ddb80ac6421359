import { StyleSheet } from 'react-native';
import { AttemptBadge } from '../../../components/AttemptBadge';
import { findChallengeItem } from '../../../data/challengeItems';
import type { ChallengeAttempt } from '../../../domain/challenge/ChallengeAttempt';
import { getChallengeName } from '../../../domain/challenge/getChallengeName';
import { useFormatter } from '../../../i18n/useFormatter';
import { IllustrationTile } from '../../../ui/IllustrationTile';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { Row } from '../../../ui/Row';
import { SPACING } from '../../../ui/tokens';
import { ClosenessStars } from '../ClosenessStars';
import { ShareAttemptButton } from './ShareAttemptButton';

/** Reads only `attempt`, so neither a cleared history nor a new salary changes it. */
export function AttemptCard({ attempt }: { attempt: ChallengeAttempt }) {
  const { t, language, formatWorkTime } = useFormatter();
  const item = findChallengeItem(attempt.challengeId);

  return (
    <ListGroup>
      <ListRow
        leading={item && <IllustrationTile name={item.illustration} />}
        title={item ? getChallengeName(item, language) : t('challenge.title')}
        subtitle={formatWorkTime(attempt.actualMinutes, attempt.workSchedule)}
        trailing={<AttemptBadge attempt={attempt} />}
      />
      <Row canWrap justify="between" style={styles.footer}>
        <ClosenessStars attempt={attempt} size={24} />
        <ShareAttemptButton attempt={attempt} />
      </Row>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
