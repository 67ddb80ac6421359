import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FittedText } from './FittedText';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { MIN_TOUCH_SIZE } from './tokens';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  return (
    <Row gap="sm" style={styles.header}>
      <Stack flex={1} gap="none">
        <FittedText role="heading" variant="title">
          {title}
        </FittedText>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
});
