import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { renderUi } from '../../test/support/renderUi';
import { ConfirmDialog } from './ConfirmDialog';

function renderDialog({ isOpen }: { isOpen: boolean }) {
  const events: string[] = [];
  renderUi(
    <ConfirmDialog
      isOpen={isOpen}
      title="Clear all?"
      message="This deletes 40 entries."
      confirmLabel="Delete"
      cancelLabel="Keep"
      onConfirm={() => events.push('confirm')}
      onCancel={() => events.push('cancel')}
    />,
  );
  return { events };
}

it.each([
  ['Delete', 'confirm'],
  ['Keep', 'cancel'],
])('reports a press on %s as %s', (name, expectedEvent) => {
  const { events } = renderDialog({ isOpen: true });
  fireEvent.press(screen.getByRole('button', { name }));
  expect(events).toEqual([expectedEvent]);
});

it('shows nothing while closed', () => {
  renderDialog({ isOpen: false });
  expect(screen.queryByText('Clear all?')).toBeNull();
});

it('dismisses the keyboard when it appears', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderDialog({ isOpen: true });
  fireEvent(screen.getByText('Clear all?'), 'show');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
