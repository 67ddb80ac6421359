/** Console output that does not fail a Jest or Playwright test. Only libraries belong here. */
const ALLOWED_WARNINGS = [
  {
    pattern: /Some of the callbacks in the gesture are worklets/,
    reason:
      "Jest loads gesture-handler's CommonJS build, whose swipeable is not workletised. Metro loads its source.",
  },
  {
    pattern: /dependencies should only be used (in|on the) web/i,
    reason:
      'Bottom-sheet passes dependency arrays to Reanimated hooks (gorhom/react-native-bottom-sheet#2758).',
  },
  {
    pattern:
      /An update to (ForwardRef\()?(FlashList|RecyclerViewComponent|ViewHolderCollection)\)? inside a test was not wrapped in act/,
    reason: 'FlashList commits its layout from timers of its own.',
  },
  {
    pattern:
      /An update to VirtualizedList inside a test was not wrapped in act/,
    reason: 'FlatList updates its render window from a timer of its own.',
  },
  {
    pattern: /An update to BottomTabView inside a test was not wrapped in act/,
    reason: 'The tab navigator ends each transition from a timer of its own.',
  },
  {
    pattern: /\[Reanimated\] Reduced motion setting is enabled/,
    reason: 'Tests turn reduced motion on, so that animations end at once.',
  },
  {
    pattern:
      /No available adapters|Failed to create (default WebGPU device|WebGPU Context Provider)/,
    reason:
      'LiteRT.js always probes for WebGPU, which headless Chromium lacks.',
  },
];

export function isAllowedWarning(message: string): boolean {
  return ALLOWED_WARNINGS.some(({ pattern }) => pattern.test(message));
}
