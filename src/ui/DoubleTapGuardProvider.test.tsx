import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { renderUi } from '../../test/support/renderUi';
import { useDoubleTapGuard } from './useDoubleTapGuard';

function GuardedInput() {
  const blockSecondTap = useDoubleTapGuard();
  return <TextInput aria-label="Price" onSubmitEditing={blockSecondTap} />;
}

function submitAfterTap(delayMs: number) {
  renderUi(<GuardedInput />);
  const input = screen.getByLabelText('Price');
  fireEvent(input, 'startShouldSetResponderCapture', {
    nativeEvent: { pageX: 100, pageY: 200 },
  });
  jest.advanceTimersByTime(delayMs);
  fireEvent(input, 'submitEditing');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('blocks the area around a tap that is 399 ms old', () => {
  submitAfterTap(399);

  expect(screen.getByTestId('tap-blocker')).toHaveStyle({
    left: 68,
    top: 168,
    width: 64,
    height: 64,
  });
});

it('blocks nothing when the last tap is 400 ms old', () => {
  submitAfterTap(400);

  expect(screen.queryByTestId('tap-blocker')).toBeNull();
});
