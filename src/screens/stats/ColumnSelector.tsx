import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSlider, type SliderProps } from '../../ui/useSlider';

/** Covers a plot as one touch target, because a single column is narrower than a thumb. */
export function ColumnSelector(props: SliderProps) {
  const columnCount = props.maxIndex + 1;
  const { gesture, viewProps } = useSlider(
    props,
    width => width / columnCount / 2,
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...viewProps} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
