import { act, render, renderHook } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import { captureViewfinder } from './captureViewfinder';
import { createNativeCamera } from './createNativeCamera';

jest.mock('./captureViewfinder');
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
  usePhotoOutput: () => 'photoOutput',
}));

const library = jest.requireMock('react-native-vision-camera');
const { usePermission, CameraView } = createNativeCamera();
const setTorchMode = jest.fn();

function MockCamera({ ref }) {
  useImperativeHandle(ref, () => ({ controller: { setTorchMode } }));
  return null;
}

function getCameraProps() {
  return library.Camera.mock.lastCall[0];
}

function emitEvent(callbackName: string, value?: unknown) {
  return act(async () => getCameraProps()[callbackName](value));
}

async function renderCameraView({ isActive = true, isTorchOn = false } = {}) {
  const ref = createRef<any>();
  const onStatusChange = jest.fn();
  render(<CameraView {...{ ref, isActive, isTorchOn, onStatusChange }} />);
  await act(async () => {});
  return { ref, onStatusChange };
}

beforeEach(() => {
  setTorchMode.mockReset().mockResolvedValue(undefined);
  library.Camera.mockImplementation(MockCamera);
  library.getDefaultCameraDevice.mockResolvedValue({ hasTorch: true });
});

describe('usePermission', () => {
  it.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('maps %s to %s', (status, expected) => {
    library.useCameraPermission.mockReturnValue({ status });

    expect(renderHook(usePermission).result.current.status).toBe(expected);
  });
});

describe('CameraView', () => {
  it('reports no missing device while devices are loading', async () => {
    library.getDefaultCameraDevice.mockReturnValue(new Promise(() => {}));

    const { onStatusChange } = await renderCameraView();

    expect(onStatusChange.mock.calls).toEqual([[{ type: 'starting' }]]);
  });

  it('reports a phone without a back camera', async () => {
    library.getDefaultCameraDevice.mockResolvedValue(undefined);

    const { onStatusChange } = await renderCameraView();

    expect(onStatusChange).toHaveBeenLastCalledWith({ type: 'noDevice' });
  });

  it('reports a failed device lookup', async () => {
    library.getDefaultCameraDevice.mockRejectedValue(new Error('no provider'));

    const { onStatusChange } = await renderCameraView();

    expect(onStatusChange).toHaveBeenLastCalledWith({ type: 'failed' });
  });

  it.each([
    [['onStarted'], { type: 'ready', hasTorch: true }],
    [['onStarted', 'onStopped'], { type: 'starting' }],
    [['onStarted', 'onError', 'onStopped'], { type: 'failed' }],
    [['onError', 'onStarted'], { type: 'ready', hasTorch: true }],
  ])('after %j reports %j', async (callbackNames, expected) => {
    const { onStatusChange } = await renderCameraView();

    for (const callbackName of callbackNames) {
      await emitEvent(callbackName);
    }

    expect(onStatusChange).toHaveBeenLastCalledWith(expected);
  });

  it('stops the session while inactive', async () => {
    await renderCameraView({ isActive: false });

    expect(getCameraProps().isActive).toBe(false);
  });

  it('switches the torch on only once the session runs', async () => {
    await renderCameraView({ isTorchOn: true });
    expect(setTorchMode).not.toHaveBeenCalled();

    await emitEvent('onStarted');

    expect(setTorchMode.mock.calls).toEqual([['on']]);
  });

  it('sends no torch request to a device without one', async () => {
    library.getDefaultCameraDevice.mockResolvedValue({ hasTorch: false });
    await renderCameraView();

    await emitEvent('onStarted');

    expect(setTorchMode).not.toHaveBeenCalled();
  });

  it('stays ready when a torch request is rejected', async () => {
    setTorchMode.mockRejectedValue(new Error('request cancelled'));
    const { onStatusChange } = await renderCameraView({ isTorchOn: true });

    await emitEvent('onStarted');

    expect(onStatusChange).toHaveBeenLastCalledWith({
      type: 'ready',
      hasTorch: true,
    });
  });

  it('crops for a phone that is turned clockwise', async () => {
    const { ref } = await renderCameraView();
    await emitEvent(
      'onUIRotationChanged',
      Platform.select({ ios: -90, android: 90 }),
    );

    await ref.current.capturePhoto('viewfinder');

    expect(captureViewfinder).toHaveBeenLastCalledWith(
      'photoOutput',
      'viewfinder',
      90,
    );
  });
});
