import { fireEventAsync, screen } from '@testing-library/react-native';

export async function typePrice(text: string): Promise<void> {
  await fireEventAsync.changeText(
    screen.getByLabelText('What does it cost?'),
    text,
  );
}

/** Types `text` on Home and presses Convert. */
export async function convertPrice(text: string): Promise<void> {
  await typePrice(text);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Convert' }));
}

export async function openCurrencyPicker(): Promise<void> {
  await fireEventAsync.press(screen.getByRole('button', { name: /^Currency/ }));
  await screen.findByLabelText('Search currencies');
}

export async function selectCurrency(code: string): Promise<void> {
  await openCurrencyPicker();
  await fireEventAsync.changeText(
    screen.getByLabelText('Search currencies'),
    code,
  );
  await fireEventAsync.press(
    await screen.findByRole('radio', { name: new RegExp(code) }),
  );
  await screen.findByLabelText('What does it cost?');
}
