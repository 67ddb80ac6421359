import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { ChartLayout } from './createChartLayout';

const LABEL_HEIGHT = 24;

/** The labels of the grid lines, each centred on its line. */
export function ValueAxis({
  layout: { ticks, axisTopY, baselineY },
}: {
  layout: ChartLayout;
}) {
  const { formatShortDuration } = useFormatter();
  return (
    <Stack
      aria-hidden
      justify="between"
      style={{
        marginTop: axisTopY - LABEL_HEIGHT / 2,
        height: baselineY - axisTopY + LABEL_HEIGHT,
      }}
    >
      {ticks.map(({ minutes }) => (
        <View key={minutes} style={styles.label}>
          <Text variant="micro" color="textSecondary">
            {formatShortDuration(minutes)}
          </Text>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { height: LABEL_HEIGHT, justifyContent: 'center' },
});
