import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { TapBlocker } from './TapBlocker';
import {
  BlockedPositionContext,
  DoubleTapGuardContext,
  type TapPosition,
} from './useDoubleTapGuard';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface Tap {
  position: TapPosition;
  timeMs: number;
}

/** Keeps the second tap of a double tap from pressing a control that the first one revealed. */
export function DoubleTapGuardProvider({ children }: { children: ReactNode }) {
  const lastTap = useRef<Tap>(null);
  const [blockedPosition, setBlockedPosition] = useState<TapPosition | null>(
    null,
  );
  const blockSecondTap = useCallback(() => {
    const tap = lastTap.current;
    // The back button and the keyboard also replace controls, long after the last tap.
    if (tap && Date.now() - tap.timeMs < DOUBLE_TAP_INTERVAL_MS) {
      setBlockedPosition(tap.position);
    }
  }, []);

  useEffect(() => {
    if (!blockedPosition) {
      return;
    }
    const timeoutId = setTimeout(
      () => setBlockedPosition(null),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [blockedPosition]);

  /** Returns false, which leaves the touch to the control under it. */
  function recordTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    lastTap.current = { position: { pageX, pageY }, timeMs: Date.now() };
    return false;
  }

  return (
    <DoubleTapGuardContext value={blockSecondTap}>
      <BlockedPositionContext value={blockedPosition}>
        <View onStartShouldSetResponderCapture={recordTap} style={styles.root}>
          {children}
          <TapBlocker />
        </View>
      </BlockedPositionContext>
    </DoubleTapGuardContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
