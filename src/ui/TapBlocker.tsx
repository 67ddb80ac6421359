import { useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { DirectionView } from './DirectionView';
import { BlockedPositionContext } from './useDoubleTapGuard';

/** How far the second tap of a double tap may land from the first. */
const MAX_TAP_DISTANCE = 32;

/** Takes the touches at the blocked position. Its parent must fill the window. */
export function TapBlocker() {
  const position = useContext(BlockedPositionContext);
  // On Android, gesture-handler passes touches through a view with neither a gesture nor a
  // background, and React Native sets no background for a transparent colour.
  const blockingGesture = useMemo(() => Gesture.Tap(), []);
  if (!position) {
    return null;
  }
  return (
    // `pageX` is measured from the left edge in both layout directions.
    <DirectionView direction="ltr" style={styles.overlay}>
      <GestureDetector gesture={blockingGesture}>
        <View
          // A view that draws nothing is otherwise left out of the native hierarchy.
          collapsable={false}
          testID="tap-blocker"
          style={[
            styles.blocker,
            {
              left: position.pageX - MAX_TAP_DISTANCE,
              top: position.pageY - MAX_TAP_DISTANCE,
            },
          ]}
        />
      </GestureDetector>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  blocker: {
    position: 'absolute',
    width: 2 * MAX_TAP_DISTANCE,
    height: 2 * MAX_TAP_DISTANCE,
  },
});
