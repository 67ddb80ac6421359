import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';
import {
  getPriceField,
  scanObject,
  selectCatalogItem,
  selectOption,
  typePrice,
} from '../../../test/support/scannerSteps';

describe('during recognition', () => {
  async function renderPendingReview() {
    const app = await renderApp();
    app.recognizer.outcome = 'deferred';
    await scanObject();
    return app;
  }

  it('shows the photo', async () => {
    await renderPendingReview();

    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  it.each([
    ['button', 'Confirm'],
    ['radio', 'Budget'],
  ])('disables the %s %s', async (role, name) => {
    await renderPendingReview();

    expect(screen.getByRole(role, { name })).toBeDisabled();
  });

  it('keeps a typed price when the estimate arrives', async () => {
    const app = await renderPendingReview();
    await typePrice('89');

    await act(async () => app.recognizer.resolveRecognition());

    expect(getPriceField()).toHaveDisplayValue('89');
  });

  it("ignores the keyboard's Done key", async () => {
    const app = await renderPendingReview();
    await typePrice('89');

    await fireEventAsync(getPriceField(), 'submitEditing');

    expect((await app.readStoredData()).calculations).toEqual([]);
  });

  it('keeps a tier when the candidates arrive', async () => {
    const app = await renderPendingReview();
    await selectCatalogItem('Bananas');
    await selectOption('Budget');

    await act(async () => app.recognizer.resolveRecognition());

    expect(screen.getByRole('radio', { name: 'Budget' })).toBeChecked();
  });

  it('keeps a catalog item when the candidates arrive', async () => {
    const app = await renderPendingReview();
    await selectCatalogItem('Bananas');

    await act(async () => app.recognizer.resolveRecognition());

    expect(screen.getByRole('radio', { name: 'Bananas' })).toBeChecked();
  });
});
