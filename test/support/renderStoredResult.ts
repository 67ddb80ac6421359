import { fireEventAsync, screen } from '@testing-library/react-native';
import type { Calculation } from '../../src/domain/calculation/Calculation';
import type { AppData } from '../../src/storage/AppData';
import { createEntry } from './createEntry';
import { renderApp } from './renderApp';
import { openTab } from './userActions';

/** Stores one entry, by default 150 EUR on 5 January 2027, and opens its Result from History. */
export async function renderStoredResult(
  fields: Partial<Calculation> = {},
  data: Partial<AppData> = {},
) {
  const calculation = createEntry('2027-01-05T12:00', {
    price: 150,
    ...fields,
  });
  const app = await renderApp({
    data: { ...data, calculations: [calculation] },
  });
  await openTab('History');
  await fireEventAsync.press(await screen.findByTestId('calculation-row'));
  await screen.findByTestId('result-work-time');
  return app;
}
