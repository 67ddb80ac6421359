import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderUi } from '../../test/support/renderUi';
import { PickerSheet } from './PickerSheet';

const OPTIONS = [
  { value: 'EUR', title: 'Euro', sectionTitle: 'Recent' },
  { value: 'JPY', title: 'Yen', sectionTitle: 'All' },
  { value: 'KPW', title: 'Won', sectionTitle: 'All', isDisabled: true },
];

function CurrencyPicker({ onSelect }: { onSelect: (value: string) => void }) {
  const [isOpen, setIsOpen] = useState(true);
  const [query, setQuery] = useState('');
  return (
    <PickerSheet
      title="Currency"
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      options={OPTIONS.filter(option => option.title.includes(query))}
      selectedValue="EUR"
      onSelect={onSelect}
      query={query}
      onQueryChange={setQuery}
      searchLabel="Search"
      clearSearchLabel="Clear"
      emptyMessage="No match"
    />
  );
}

async function renderPicker() {
  const onSelect = jest.fn();
  renderUi(<CurrencyPicker onSelect={onSelect} />);
  await screen.findByText('Currency');
  return { onSelect };
}

it('checks the selected option', async () => {
  await renderPicker();
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    'Euro',
  );
});

it('shows each section title once', async () => {
  await renderPicker();
  expect(screen.getAllByRole('heading', { name: 'All' })).toHaveLength(1);
});

it('reports the pressed option', async () => {
  const { onSelect } = await renderPicker();
  fireEvent.press(screen.getByRole('radio', { name: 'Yen' }));
  expect(onSelect).toHaveBeenCalledWith('JPY');
});

it('closes when an option is pressed', async () => {
  await renderPicker();

  fireEvent.press(screen.getByRole('radio', { name: 'Yen' }));

  expect(screen.queryByText('Currency')).toBeNull();
});

it('ignores a press on a disabled option', async () => {
  const { onSelect } = await renderPicker();
  fireEvent.press(screen.getByRole('radio', { name: 'Won' }));
  expect(onSelect).not.toHaveBeenCalled();
});

it('shows the empty message when nothing matches the query', async () => {
  await renderPicker();
  fireEvent.changeText(screen.getByLabelText('Search'), 'Peso');
  expect(screen.getByText('No match')).toBeOnTheScreen();
});

it('lists every option again after the query is cleared', async () => {
  await renderPicker();
  fireEvent.changeText(screen.getByLabelText('Search'), 'Yen');
  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});
