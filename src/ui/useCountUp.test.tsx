import { act, renderHook } from '@testing-library/react-native';
import { useCountUp } from './useCountUp';

let mockIsMotionReduced = false;
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => mockIsMotionReduced,
}));

beforeEach(() => {
  mockIsMotionReduced = false;
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it('rises from 0 to exactly the target', () => {
  const { result } = renderHook(() => useCountUp(8.7));
  expect(result.current).toBe(0);
  act(() => jest.advanceTimersByTime(650));
  expect(result.current).toBe(8.7);
});

it('starts at the target with reduced motion', () => {
  mockIsMotionReduced = true;
  const { result } = renderHook(() => useCountUp(8.7));
  expect(result.current).toBe(8.7);
});
