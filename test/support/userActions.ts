import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(
    await screen.findByRole('button', { name, disabled: false }),
  );
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function pressLink(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('link', { name }));
}

export async function typeInField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function openSettings(): Promise<void> {
  await pressButton('Settings');
  await screen.findByRole('heading', { name: 'Settings' });
}

export async function openTab(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
}
