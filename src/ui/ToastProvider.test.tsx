import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderUi } from '../../test/support/renderUi';
import { Button } from './Button';
import { useToast } from './useToast';

function SaveButton() {
  const { showToast } = useToast();
  return (
    <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />
  );
}

function renderToast() {
  renderUi(<SaveButton />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('announces the message to screen readers', () => {
  renderToast();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saved',
  );
});

it('shows a short message for four seconds', () => {
  renderToast();
  act(() => jest.advanceTimersByTime(3999));
  expect(screen.getByRole('alert')).toHaveTextContent('Saved');
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByRole('alert')).toBeNull();
});
