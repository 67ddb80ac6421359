import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import type { ColorToken } from './colors';
import { FittedText } from './FittedText';
import { Text } from './Text';

interface StatCardProps {
  label: string;
  value: string;
  valueColor?: ColorToken;
  /** Shown under the value: a badge or a caption. */
  children?: ReactNode;
}

/** A figure card. Cards in a `<Row align="stretch">` share its width equally. */
export function StatCard({
  label,
  value,
  valueColor,
  children,
}: StatCardProps) {
  return (
    <Card accessible gap="xs" style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <FittedText color={valueColor}>{value}</FittedText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
