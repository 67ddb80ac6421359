import { useCallback, useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from '../../../ui/useHaptics';
import { useTheme } from '../../../ui/useTheme';

/** The first and last stops are inset by half of this, so that the thumb stays on the track. */
export const THUMB_SIZE = 30;

const DRAG_ACTIVATION_DISTANCE = 4;
/** A touch that first moves this far vertically belongs to the scroll view. */
const SCROLL_ACTIVATION_DISTANCE = 12;

interface SliderGestureOptions {
  initialIndex: number;
  maxIndex: number;
  onIndexChange: (index: number) => void;
}

/** Tracks drags and taps on the UI thread, and calls JavaScript only when the stop changes. */
export function useSliderGesture({
  initialIndex,
  maxIndex,
  onIndexChange,
}: SliderGestureOptions) {
  const { direction } = useTheme();
  const { playHapticEffect } = useHaptics();
  const selectedIndex = useSharedValue(initialIndex);
  const travelDistance = useSharedValue(1);

  const reportIndex = useCallback(
    (index: number) => {
      playHapticEffect('selection');
      onIndexChange(index);
    },
    [onIndexChange, playHapticEffect],
  );

  const selectIndex = useCallback(
    (requestedIndex: number) => {
      'worklet';
      const index = clamp(requestedIndex, 0, maxIndex);
      if (index !== selectedIndex.get()) {
        selectedIndex.set(index);
        scheduleOnRN(reportIndex, index);
      }
    },
    [maxIndex, reportIndex, selectedIndex],
  );

  const gesture = useMemo(() => {
    // `x` is measured from the left edge in both layout directions.
    function selectNearestStop({ x }: { x: number }) {
      'worklet';
      const leftFraction = (x - THUMB_SIZE / 2) / travelDistance.get();
      const fraction = direction === 'rtl' ? 1 - leftFraction : leftFraction;
      selectIndex(Math.round(fraction * maxIndex));
    }

    return Gesture.Race(
      Gesture.Pan()
        .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
        .onStart(selectNearestStop)
        .onUpdate(selectNearestStop),
      Gesture.Tap()
        .maxDistance(SCROLL_ACTIVATION_DISTANCE)
        .onStart(selectNearestStop),
    );
  }, [direction, maxIndex, selectIndex, travelDistance]);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    travelDistance.set(nativeEvent.layout.width - THUMB_SIZE);
  }

  return { gesture, selectedIndex, selectIndex, onLayout };
}
