import { fireEventAsync, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { changeAppState } from '../../../test/support/changeAppState';
import type { TestServices } from '../../../test/support/createTestServices';
import { renderApp } from '../../../test/support/renderApp';
import {
  getPriceField,
  openScanner,
  scanObject,
  typePrice,
} from '../../../test/support/scannerSteps';
import { pressButton } from '../../../test/support/userActions';

const VIEWFINDER_HINT = 'Fill the frame with one object';

interface FakeSettings {
  camera?: Partial<TestServices['camera']>;
  recognizer?: Partial<TestServices['recognizer']>;
}

async function renderScanner({ camera, recognizer }: FakeSettings = {}) {
  const app = await renderApp();
  Object.assign(app.camera, camera);
  Object.assign(app.recognizer, recognizer);
  await openScanner();
  return app;
}

function getStatusBarStyle() {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props.barStyle;
}

describe('permission', () => {
  it('is requested once, on first use', async () => {
    const app = await renderScanner({
      camera: { permissionStatus: 'undetermined' },
    });

    expect(screen.getByText(VIEWFINDER_HINT)).toBeOnTheScreen();
    expect(app.camera.permissionRequestCount).toBe(1);
  });

  it('counts as denied when a refusal leaves the status undetermined', async () => {
    const permission = {
      status: 'undetermined',
      requestPermission: async () => false,
    } as const;

    await renderScanner({ camera: { usePermission: () => permission } });

    expect(screen.getByText('The camera is off')).toBeOnTheScreen();
  });

  it('links to the system settings when denied', async () => {
    const app = await renderScanner({ camera: { permissionStatus: 'denied' } });

    await pressButton('Open settings');

    expect(app.device.settingsOpenCount).toBe(1);
  });

  it('starts the camera when granted in the system settings', async () => {
    const app = await renderScanner({ camera: { permissionStatus: 'denied' } });

    app.camera.permissionStatus = 'granted';
    await app.returnToForeground();

    expect(screen.getByText(VIEWFINDER_HINT)).toBeOnTheScreen();
  });

  it('keeps a price typed before it was granted', async () => {
    const app = await renderScanner({ camera: { permissionStatus: 'denied' } });
    await typePrice('89');

    app.camera.permissionStatus = 'granted';
    await app.returnToForeground();
    await pressButton('Take photo');

    expect(getPriceField()).toHaveDisplayValue('89');
  });
});

describe('camera', () => {
  it('turns the torch on', async () => {
    const app = await renderScanner();

    await pressButton('Torch');

    expect(app.camera).toMatchObject({ isActive: true, isTorchOn: true });
  });

  it('has no torch button on a device without a torch', async () => {
    await renderScanner({
      camera: { status: { type: 'ready', hasTorch: false } },
    });

    expect(screen.queryByRole('button', { name: 'Torch' })).toBeNull();
  });

  it('stops with the torch in the background', async () => {
    const app = await renderScanner();
    await pressButton('Torch');

    await changeAppState('background');

    expect(app.camera).toMatchObject({ isActive: false, isTorchOn: false });
  });

  it('stops with the torch while the photo is frozen', async () => {
    const app = await renderScanner({ recognizer: { outcome: 'deferred' } });
    await pressButton('Torch');

    await pressButton('Take photo');

    expect(app.camera).toMatchObject({ isActive: false, isTorchOn: false });
  });

  it('cannot capture while it is starting', async () => {
    await renderScanner({ camera: { status: { type: 'starting' } } });

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('shows progress during a slow capture', async () => {
    await renderScanner({ camera: { captureOutcome: 'pending' } });

    await pressButton('Take photo');

    expect(await screen.findByText('Recognising…')).toBeOnTheScreen();
  });

  it('has a light status bar', async () => {
    await renderScanner();

    expect(getStatusBarStyle()).toBe('light-content');
  });

  it('gives the status bar back to Result', async () => {
    await renderApp();
    await scanObject();

    await pressButton('Confirm');

    expect(getStatusBarStyle()).toBe('dark-content');
  });
});

it('loads the model when the Scanner opens, not at launch', async () => {
  const app = await renderApp();
  expect(app.recognizer.loadCount).toBe(0);

  await openScanner();

  expect(app.recognizer.loadCount).toBe(1);
});

it('loads the model again on Try again', async () => {
  const app = await renderScanner({ recognizer: { outcome: 'loadError' } });

  app.recognizer.outcome = 'success';
  await pressButton('Try again');

  expect(screen.getByText(VIEWFINDER_HINT)).toBeOnTheScreen();
});

it.each<[string, FakeSettings]>([
  ['No camera found', { camera: { status: { type: 'noDevice' } } }],
  ["The camera didn't start", { camera: { status: { type: 'failed' } } }],
  ["Scanning didn't start", { recognizer: { outcome: 'loadError' } }],
])('offers manual entry under "%s"', async (title, settings) => {
  await renderScanner(settings);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(getPriceField()).toHaveDisplayValue('');
});

describe.each<[string, FakeSettings]>([
  ["Couldn't take the photo", { camera: { captureOutcome: 'error' } }],
  ["Couldn't read this photo", { recognizer: { outcome: 'recognitionError' } }],
  [
    'Not recognised — enter the price',
    { recognizer: { labels: [{ label: 'apple', confidence: 0.39 }] } },
  ],
])('a capture that ends in "%s"', (title, settings) => {
  it('leads to a manual entry', async () => {
    const app = await renderScanner(settings);
    await pressButton('Take photo');
    await screen.findByText(title);

    await typePrice('20');
    await fireEventAsync(getPriceField(), 'submitEditing');

    expect((await app.readStoredData()).calculations).toMatchObject([
      { source: 'manual', price: 20 },
    ]);
  });

  it('is not counted', async () => {
    const app = await renderScanner(settings);

    await pressButton('Take photo');

    expect((await app.readStoredData()).scanCounter).toBeNull();
  });
});
