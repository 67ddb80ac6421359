import { useEffect, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';
import { REVEAL_DURATION_MS } from './tokens';

const easeOut = Easing.out(Easing.cubic);

/** Rises from 0 to `targetValue` once, after mount. With reduced motion it starts at the target. */
export function useCountUp(targetValue: number): number {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    let startTime: number | undefined;
    let frameId = requestAnimationFrame(function updateProgress(time) {
      startTime ??= time;
      const elapsedFraction = (time - startTime) / REVEAL_DURATION_MS;
      setProgress(Math.min(elapsedFraction, 1));
      if (elapsedFraction < 1) {
        frameId = requestAnimationFrame(updateProgress);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced]);

  return targetValue * easeOut(progress);
}
