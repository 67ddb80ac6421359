import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IllustrationName } from './illustrations';
import { IllustrationTile } from './IllustrationTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { SPACING } from './tokens';
import type { Tone } from './tones';

interface StateMessageProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  tone?: Tone;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or error state, centred in the free space of its parent. */
export function StateMessage({
  illustration,
  title,
  message,
  tone = 'primary',
  isCompact,
  style,
  children,
}: StateMessageProps) {
  return (
    <Stack
      gap="lg"
      align="center"
      justify="center"
      style={[styles.container, style]}
    >
      <IllustrationTile
        name={illustration}
        size={isCompact ? 64 : 128}
        tone={tone}
      />
      <Stack gap="sm" style={styles.texts}>
        <Text
          role="heading"
          aria-level={2}
          variant="numericValue"
          align="center"
        >
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {children ? (
        <Stack gap="sm" style={styles.actions}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.lg },
  texts: { width: '100%', maxWidth: 330 },
  actions: { minWidth: 140, maxWidth: '100%' },
});
