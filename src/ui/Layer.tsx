import { StyleSheet, View, type ViewProps } from 'react-native';

interface LayerProps extends Omit<ViewProps, 'style'> {
  isCovered: boolean;
}

/** Hides its content from VoiceOver and TalkBack while a sheet covers it. */
export function Layer({ isCovered, ...props }: LayerProps) {
  return (
    <View
      {...props}
      // Otherwise a change of `isCovered` would move the children to another native parent.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    />
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
