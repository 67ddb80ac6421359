import { fireEventAsync, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createCalculation } from '../../dev/fixtures/createCalculation';
import { typePrice } from '../support/convertPrice';
import { renderApp } from '../support/renderApp';
import { renderSettings } from '../support/renderSettings';
import {
  openSettings,
  openTab,
  pressButton,
  pressRadio,
} from '../support/userActions';

/** Returns the `direction` style that `element` inherits. */
function getLayoutDirection(element) {
  return (
    StyleSheet.flatten(element.props.style)?.direction ??
    getLayoutDirection(element.parent)
  );
}

async function switchToArabic() {
  await pressButton(/^Language/);
  await pressRadio('العربية');
}

describe('Acceptance check 11: Language switch', () => {
  it('mirrors Settings immediately', async () => {
    await renderSettings();
    await switchToArabic();

    const heading = await screen.findByRole('heading', { name: 'الإعدادات' });
    expect(getLayoutDirection(heading)).toBe('rtl');
  });

  it('restores the layout on a switch back to English', async () => {
    await renderSettings();
    await switchToArabic();
    await pressButton(/^اللغة/);
    await pressRadio('English');

    const heading = await screen.findByRole('heading', { name: 'Settings' });
    expect(getLayoutDirection(heading)).toBe('ltr');
  });

  it('keeps the navigation stack and the price typed on Home', async () => {
    await renderApp();
    await typePrice('150');
    await openSettings();
    await switchToArabic();
    await pressButton('رجوع');

    expect(screen.getByTestId('price-input')).toHaveDisplayValue('150');
  });

  it('translates the phrase of an entry saved earlier', async () => {
    const calculation = createCalculation({
      price: 150,
      phraseId: 'receipt-missing-line',
      createdAt: '2027-01-08T10:00:00.000Z',
    });
    await renderSettings({}, { data: { calculations: [calculation] } });
    await switchToArabic();
    await pressButton('رجوع');
    await openTab('السجل');
    await fireEventAsync.press(await screen.findByTestId('calculation-row'));

    expect(await screen.findByTestId('shock-phrase')).toHaveTextContent(
      /السطر الذي لا يُطبع على أي إيصال/,
    );
  });
});
