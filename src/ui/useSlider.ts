import { useCallback, useMemo } from 'react';
import type { ViewProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from './useHaptics';
import { useTheme } from './useTheme';

/** A touch that first moves this far sideways is a drag. Vertically, it belongs to the scroll view. */
const ACTIVATION_DISTANCE = 10;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SliderProps {
  label: string;
  valueText?: string;
  /** The initial stop, and after that the last value passed to `onIndexChange`. */
  index: number;
  maxIndex: number;
  /** Must be memoised, or the gesture is rebuilt during a drag. */
  onIndexChange: (index: number) => void;
}

/**
 * Makes a view select the nearest of its evenly spaced stops. Drags and taps run on the UI thread,
 * and call JavaScript only when the stop changes. `getEdgeInset` returns the distance from each
 * edge of the view to its outermost stop.
 */
export function useSlider(
  { label, valueText, index, maxIndex, onIndexChange }: SliderProps,
  getEdgeInset: (width: number) => number,
) {
  const { direction } = useTheme();
  const { playHapticEffect } = useHaptics();
  const selectedIndex = useSharedValue(index);
  const trackLayout = useSharedValue({ width: 1, edgeInset: 0 });

  const reportIndex = useCallback(
    (nextIndex: number) => {
      playHapticEffect('selection');
      onIndexChange(nextIndex);
    },
    [onIndexChange, playHapticEffect],
  );

  const selectIndex = useCallback(
    (requestedIndex: number) => {
      'worklet';
      const nextIndex = clamp(requestedIndex, 0, maxIndex);
      if (nextIndex !== selectedIndex.get()) {
        selectedIndex.set(nextIndex);
        scheduleOnRN(reportIndex, nextIndex);
      }
    },
    [maxIndex, reportIndex, selectedIndex],
  );

  const gesture = useMemo(() => {
    // `x` is measured from the left edge in both layout directions.
    function selectNearestStop({ x }: { x: number }) {
      'worklet';
      const { width, edgeInset } = trackLayout.get();
      const leftFraction = (x - edgeInset) / (width - 2 * edgeInset);
      const fraction = direction === 'rtl' ? 1 - leftFraction : leftFraction;
      selectIndex(Math.round(fraction * maxIndex));
    }

    return Gesture.Race(
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(selectNearestStop)
        .onUpdate(selectNearestStop),
      Gesture.Tap().maxDistance(ACTIVATION_DISTANCE).onStart(selectNearestStop),
    );
  }, [direction, maxIndex, selectIndex, trackLayout]);

  const viewProps: ViewProps = {
    accessible: true,
    // On iOS, role="slider" does not set the trait that enables VoiceOver's adjust gestures.
    accessibilityRole: 'adjustable',
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': maxIndex,
    'aria-valuenow': index,
    'aria-valuetext': valueText,
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      selectIndex(actionName === 'increment' ? index + 1 : index - 1);
    },
    onLayout({ nativeEvent }) {
      const { width } = nativeEvent.layout;
      trackLayout.set({ width, edgeInset: getEdgeInset(width) });
    },
  };

  return { gesture, selectedIndex, viewProps };
}
