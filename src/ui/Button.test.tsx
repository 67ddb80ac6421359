import { fireEvent, screen } from '@testing-library/react-native';
import { renderUi } from '../../test/support/renderUi';
import { Button } from './Button';

it('plays the press haptic', () => {
  const playHapticEffect = jest.fn();
  renderUi(<Button label="Save" onPress={jest.fn()} />, { playHapticEffect });
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(playHapticEffect).toHaveBeenCalledWith('press');
});

it.each([{ isLoading: true }, { isDisabled: true }])(
  'ignores a press with %j',
  props => {
    const onPress = jest.fn();
    renderUi(<Button label="Save" onPress={onPress} {...props} />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(onPress).not.toHaveBeenCalled();
  },
);

it('exposes its selected state', () => {
  renderUi(<Button label="Skip" isSelected onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Skip' })).toBeSelected();
});
