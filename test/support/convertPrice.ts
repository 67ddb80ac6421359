import { screen } from '@testing-library/react-native';
import { pressButton, pressRadio, typeInField } from './userActions';

export async function typePrice(text: string): Promise<void> {
  await typeInField('What does it cost?', text);
}

/** Types `text` on Home and presses Convert. */
export async function convertPrice(text: string): Promise<void> {
  await typePrice(text);
  await pressButton('Convert');
}

export async function openCurrencyPicker(): Promise<void> {
  await pressButton(/^Currency/);
  await screen.findByLabelText('Search currencies');
}

export async function selectCurrency(code: string): Promise<void> {
  await openCurrencyPicker();
  await typeInField('Search currencies', code);
  await pressRadio(new RegExp(code));
}
