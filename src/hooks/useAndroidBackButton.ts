import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { interceptBackButton } from '../ui/interceptBackButton';

/**
 * Replaces the back action while the screen has focus. `onPress` must be memoised: the newest
 * subscription runs first, so subscribing again would take the button from an open sheet.
 */
export function useAndroidBackButton(onPress: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => onPress && interceptBackButton(onPress), [onPress]),
  );
}
