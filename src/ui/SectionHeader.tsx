import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** The small grey style, for the label of a list group or a day. */
  isSubtle?: boolean;
  /** Secondary text at the end edge. */
  detail?: string;
  /** A badge or a compact text button at the end edge. */
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  isSubtle,
  detail,
  trailing,
}: SectionHeaderProps) {
  return (
    <Row canWrap justify="between" style={styles.header}>
      <Text
        role="heading"
        aria-level={2}
        variant={isSubtle ? 'caption' : 'heading'}
        color={isSubtle ? 'textSecondary' : 'text'}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0 },
});
