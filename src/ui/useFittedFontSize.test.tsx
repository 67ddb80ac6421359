import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useFittedFontSize } from './useFittedFontSize';

it.each([
  ['keeps the size of text that fits', 1, 600, 60],
  ['shrinks text that is too wide', 1, 200, 40],
  ['caps the system font scale', 2, 600, 72],
  ['ignores the zero width of a hidden screen', 1, 0, 60],
])('%s', (_name, fontScale, width, expectedFontSize) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const { result } = renderHook(() => useFittedFontSize('display', 5));
  act(() =>
    result.current.onLayout({ nativeEvent: { layout: { width } } } as any),
  );
  expect(result.current.fittedFontSize).toBe(expectedFontSize);
});
