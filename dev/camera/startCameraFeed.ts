import type { CameraStatus } from '../../src/services/camera/Camera';
import brickUrl from '../samples/brick.jpg';
import catUrl from '../samples/cat.jpg';
import coffeeUrl from '../samples/coffee.jpg';
import type { CameraSettings } from './CameraSettings';
import { showPhoto } from './showPhoto';
import { showWebcam } from './showWebcam';

const SAMPLE_URLS = { coffee: coffeeUrl, cat: catUrl, brick: brickUrl };

/** Shows the selected source on `frame` until `signal` aborts, and returns the resulting status. */
export async function startCameraFeed(
  frame: HTMLCanvasElement,
  { source, chosenPhotoUrl, outcome }: CameraSettings,
  signal: AbortSignal,
): Promise<CameraStatus> {
  if (outcome === 'noDevice') {
    return { type: 'noDevice' };
  }
  if (outcome === 'startError') {
    return { type: 'failed' };
  }
  try {
    if (source === 'webcam') {
      await showWebcam(frame, signal);
    } else if (source !== 'chosenPhoto') {
      await showPhoto(frame, SAMPLE_URLS[source], signal);
    } else if (chosenPhotoUrl) {
      await showPhoto(frame, chosenPhotoUrl, signal);
    } else {
      return { type: 'noDevice' };
    }
    return { type: 'ready', hasTorch: true };
  } catch (error) {
    const isMissing = error instanceof Error && error.name === 'NotFoundError';
    return { type: isMissing ? 'noDevice' : 'failed' };
  }
}
