import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton } from './userActions';

export async function openScanner(): Promise<void> {
  await pressButton('Scan');
}

/** Opens the Scanner from Home and takes a photo. */
export async function scanObject(): Promise<void> {
  await openScanner();
  await pressButton('Take photo');
}

export function getPriceField() {
  return screen.getByLabelText(/^(Estimated price|Price)( · .+)?$/);
}

export async function typePrice(text: string): Promise<void> {
  await fireEventAsync.changeText(getPriceField(), text);
}

export async function selectOption(name: string) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function selectCatalogItem(name: string) {
  await pressButton('Something else');
  await fireEventAsync.changeText(
    await screen.findByLabelText('Search products and services'),
    name,
  );
  await selectOption(name);
}
