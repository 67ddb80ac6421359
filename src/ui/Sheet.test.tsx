import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { renderUi } from '../../test/support/renderUi';
import { pressButton } from '../../test/support/userActions';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetFooter } from './SheetFooter';
import { TextField } from './TextField';

function NameForm() {
  const [name, setName] = useState('');
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <>
      <TextField label="Name" value={name} onChangeText={setName} />
      <Button label="Show help" onPress={() => setIsHelpOpen(true)} />
      <SheetFooter>
        <Button label={`Save ${name}`} onPress={() => {}} />
      </SheetFooter>
      <Sheet
        title="Help"
        isOpen={isHelpOpen}
        onClose={() => setIsHelpOpen(false)}
      >
        <Button label="Understood" onPress={() => setIsHelpOpen(false)} />
      </Sheet>
    </>
  );
}

function SheetScreen() {
  const [openSheet, setOpenSheet] = useState<string | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <Button label="Open" onPress={() => setOpenSheet('form')} />
      <Sheet title="Form" isOpen={openSheet === 'form'} onClose={closeSheet}>
        <NameForm />
        <Button label="Next" onPress={() => setOpenSheet('summary')} />
      </Sheet>
      <Sheet
        title="Summary"
        isOpen={openSheet === 'summary'}
        onClose={closeSheet}
      >
        <Button label="Finish" onPress={closeSheet} />
      </Sheet>
    </>
  );
}

async function renderOpenSheet() {
  renderUi(<SheetScreen />);
  await pressButton('Open');
  await screen.findByRole('heading', { name: 'Form' });
}

function expectFormUnmounted() {
  expect(
    screen.queryByText('Form', { includeHiddenElements: true }),
  ).toBeNull();
}

it('unmounts its content when the close button is pressed', async () => {
  await renderOpenSheet();
  await pressButton('Close');
  expectFormUnmounted();
});

it('hides the screen behind it from screen readers', async () => {
  await renderOpenSheet();
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it("has none of the library's English accessibility labels", async () => {
  await renderOpenSheet();
  expect(screen.queryAllByLabelText(/bottom sheet/i)).toEqual([]);
});

it('resets a form when it reopens', async () => {
  await renderOpenSheet();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Shoes');
  await pressButton('Close');
  await pressButton('Open');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

it('gives the footer the current state of its form', async () => {
  await renderOpenSheet();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Shoes');
  expect(screen.getByRole('button', { name: 'Save Shoes' })).toBeOnTheScreen();
});

it('closes while another sheet opens', async () => {
  await renderOpenSheet();
  await pressButton('Next');
  expect(await screen.findByText('Summary')).toBeOnTheScreen();
  expectFormUnmounted();
});

it('keeps typed text while another sheet is stacked on it', async () => {
  await renderOpenSheet();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Shoes');
  await pressButton('Show help');
  await pressButton('Understood');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shoes');
});

it('exposes only the top sheet of a stack to screen readers', async () => {
  await renderOpenSheet();
  await pressButton('Show help');
  await screen.findByText('Help');
  expect(screen.queryByLabelText('Name')).toBeNull();
});

if (Platform.OS === 'android') {
  it('closes on the hardware back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderOpenSheet();
    const handleBackPress: any = addEventListener.mock.lastCall?.[1];
    act(() => {
      handleBackPress();
    });
    expectFormUnmounted();
  });
}
