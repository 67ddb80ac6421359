import { createContext, useContext, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

export type ScreenScrollRef = RefObject<KeyboardAwareScrollViewRef | null>;

export const ScreenScrollContext = createContext<ScreenScrollRef | null>(null);

/**
 * For a direct child of `Screen` that is about to grow past the bottom edge. After `requestScroll`,
 * the next layout of the view that has `onLayout` scrolls it to the top.
 */
export function useScrollOnLayout() {
  const scrollRef = useContext(ScreenScrollContext);
  const isMotionReduced = useReducedMotion();
  const isScrollRequested = useRef(false);

  return {
    requestScroll() {
      isScrollRequested.current = true;
    },
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      if (isScrollRequested.current) {
        isScrollRequested.current = false;
        scrollRef?.current?.scrollTo({
          y: nativeEvent.layout.y,
          animated: !isMotionReduced,
        });
      }
    },
  };
}
