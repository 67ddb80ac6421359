import { BackHandler, Platform } from 'react-native';

/** On Android, calls `onPress` in place of the back action and returns the unsubscribe function. */
export function interceptBackButton(
  onPress: () => void,
): (() => void) | undefined {
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
