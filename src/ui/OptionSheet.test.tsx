import { fireEvent, screen } from '@testing-library/react-native';
import { renderUi } from '../../test/support/renderUi';
import { OptionSheet } from './OptionSheet';

it('closes before it reports the pressed option', async () => {
  const events: string[] = [];
  renderUi(
    <OptionSheet
      isOpen
      title="Appearance"
      options={[{ value: 'dark', title: 'Dark' }]}
      onClose={() => events.push('close')}
      onSelect={value => events.push(`select ${value}`)}
    />,
  );
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  expect(events).toEqual(['close', 'select dark']);
});
