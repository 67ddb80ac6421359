import { StyleSheet, View } from 'react-native';
import { CHART_COLORS } from '../../ui/colors';
import { Illustration } from '../../ui/Illustration';
import type { IllustrationName } from '../../ui/illustrations';

const RAY_COUNT = 12;
const RAY_COLORS = [CHART_COLORS.amber, CHART_COLORS.pink, CHART_COLORS.teal];
const RAY_RADIUS = 27;

const RAY_STYLES = Array.from({ length: RAY_COUNT }, (_, index) => ({
  backgroundColor: RAY_COLORS[index % RAY_COLORS.length],
  transform: [
    { rotate: `${(360 * index) / RAY_COUNT}deg` },
    { translateY: RAY_RADIUS },
  ],
}));

/** A reward's picture inside a ring of coloured rays. */
export function RewardBurst({
  illustration,
}: {
  illustration: IllustrationName;
}) {
  return (
    <View style={styles.container}>
      {RAY_STYLES.map((rayStyle, index) => (
        <View key={index} style={[styles.ray, rayStyle]} />
      ))}
      <Illustration name={illustration} size={38} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: 68,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ray: { position: 'absolute', width: 3, height: 6, borderRadius: 2 },
});
