import { Image, StyleSheet, View } from 'react-native';
import { ILLUSTRATIONS, type IllustrationName } from './illustrations';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
  /** Fades the picture, for something locked or not earned. */
  isMuted?: boolean;
}

export function Illustration({ name, size, isMuted }: IllustrationProps) {
  return (
    <View aria-hidden style={isMuted && styles.muted}>
      <Image
        source={ILLUSTRATIONS[name]}
        accessibilityIgnoresInvertColors
        fadeDuration={0}
        style={{ width: size, height: size }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS ignores the grayscale filter, so there the opacity alone marks the state.
  muted: { opacity: 0.35, filter: 'grayscale(1)' },
});
