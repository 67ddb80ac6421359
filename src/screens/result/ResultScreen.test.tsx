import { fireEventAsync, screen } from '@testing-library/react-native';
import { convertPrice } from '../../../test/support/convertPrice';
import { renderApp } from '../../../test/support/renderApp';
import {
  pressButton,
  pressRadio,
  typeInField,
} from '../../../test/support/userActions';

async function renderResult(price = '150') {
  const app = await renderApp();
  await convertPrice(price);
  return app;
}

async function typeName(name: string) {
  await pressButton('Add a name');
  await typeInField('Name', name);
}

describe('the figures', () => {
  it('give hours and minutes under an hours figure', async () => {
    await renderResult('75');

    expect(screen.getByText('4 h 20 min of your work')).toBeOnTheScreen();
  });

  it('label a work time that exceeds the grid', async () => {
    await renderResult('3600000');

    expect(
      screen.getByText('2.5 × a working life of 40 years'),
    ).toBeOnTheScreen();
  });
});

it('shows another phrase on request', async () => {
  await renderResult();
  const firstPhrase = screen.getByTestId('shock-phrase').props.children;

  await pressButton('Show another phrase');

  expect(screen.getByTestId('shock-phrase')).not.toHaveTextContent(firstPhrase);
});

describe('the name form', () => {
  it('saves the name and the category', async () => {
    const app = await renderResult();
    await typeName(' Sneakers ');
    await pressRadio('Fashion');

    await pressButton('Save');

    expect((await app.readStoredData()).calculations).toMatchObject([
      { label: 'Sneakers', category: 'fashion' },
    ]);
  });

  it('rejects a name of 81 characters', async () => {
    await renderResult();
    await typeName('x'.repeat(81));

    await pressButton('Save');

    expect(screen.getByText('Use at most 80 characters.')).toBeOnTheScreen();
  });

  it('keeps the typed name when the user declines to discard it', async () => {
    await renderResult();
    await typeName('Sneakers');

    await pressButton('Close');
    await fireEventAsync.press(
      screen.getByText('Keep editing', { includeHiddenElements: true }),
    );

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sneakers');
  });
});

describe('Share', () => {
  it('omits the price by default', async () => {
    const app = await renderResult();
    await pressButton('Share');

    await pressButton('Share this text');

    expect(app.sharing.sharedTexts).toEqual([expect.not.stringContaining('€')]);
  });

  it('includes the price on request', async () => {
    const app = await renderResult();
    await pressButton('Share');
    await fireEventAsync(
      await screen.findByLabelText('Include the price'),
      'valueChange',
      true,
    );

    await pressButton('Share this text');

    expect(app.sharing.sharedTexts).toEqual([
      expect.stringContaining('€150 in my work time: 1.1 workdays'),
    ]);
  });

  it('opens one system share sheet after a double tap', async () => {
    const app = await renderResult();
    const shareText = jest
      .spyOn(app.sharing, 'shareText')
      .mockReturnValue(new Promise(() => {}));
    await pressButton('Share');

    await pressButton('Share this text');
    await pressButton('Share this text');

    expect(shareText).toHaveBeenCalledTimes(1);
  });

  it('reports a failure of the system share sheet', async () => {
    const app = await renderResult();
    app.sharing.outcome = 'error';
    await pressButton('Share');

    await pressButton('Share this text');

    expect(
      screen.getByText("Couldn't open sharing. Try again."),
    ).toBeOnTheScreen();
  });
});
