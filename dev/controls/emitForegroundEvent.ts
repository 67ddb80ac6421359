/** react-native-web turns this event into AppState's `change`, so screens read the clock again. */
export function emitForegroundEvent(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}
