import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';
import { Stack } from './Stack';
import { SPACING } from './tokens';

interface ListGroupProps {
  /** A subtle heading above the card. */
  title?: string;
  children: ReactNode;
}

/** A card with a divider between its direct children. */
export function ListGroup({ title, children }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  const card = (
    <Card padding="none" gap="none">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
  if (!title) {
    return card;
  }
  return (
    <Stack gap="sm">
      <SectionHeader title={title} isSubtle />
      {card}
    </Stack>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: SPACING.lg },
});
