import { z } from 'zod';
import { LANGUAGES } from '../../src/domain/Language';
import { CAMERA_OUTCOMES, CAMERA_SOURCES } from '../camera/CameraSettings';
import {
  PURCHASE_OUTCOMES,
  STORE_CONNECTIONS,
} from '../fakes/createFakeBilling';
import { CRASH_UPLOAD_OUTCOMES } from '../fakes/createFakeCrashSink';
import { RATES_OUTCOMES } from '../fakes/createFakeRatesSource';
import { SHARING_OUTCOMES } from '../fakes/createFakeSharing';
import { STORAGE_OUTCOMES } from '../fakes/createFallibleStorage';
import { FIXTURES } from '../fixtures/fixtures';
import { RECOGNIZER_OUTCOMES } from '../recognizer/createPreviewRecognizer';
import { AD_OUTCOMES } from './previewAdSlots';

const FIXTURE_NAMES = Object.keys(FIXTURES) as (keyof typeof FIXTURES)[];

/** The preview's URL parameters. */
export const previewSettingsSchema = z.object({
  // Any of these four opens a known state in memory. Without them, data persists in IndexedDB.
  fixture: z.enum(FIXTURE_NAMES).optional(),
  language: z.enum(LANGUAGES).optional(),
  theme: z.enum(['light', 'dark']).optional(),
  storedData: z
    .enum(['damagedHistory', 'damagedProfile', 'newerVersion'])
    .optional(),

  time: z.iso.datetime({ local: true }).optional(),

  offline: z.stringbool().default(false),
  rates: z.enum(RATES_OUTCOMES).default('success'),
  store: z.enum(STORE_CONNECTIONS).default('online'),
  purchase: z.enum(PURCHASE_OUTCOMES).default('purchased'),
  ads: z.enum(AD_OUTCOMES).default('houseAd'),
  storage: z.enum(STORAGE_OUTCOMES).default('success'),
  crashUpload: z.enum(CRASH_UPLOAD_OUTCOMES).default('success'),
  sharing: z.enum(SHARING_OUTCOMES).default('success'),
  recognizer: z.enum(RECOGNIZER_OUTCOMES).default('realModel'),
  camera: z.enum(CAMERA_OUTCOMES).default('success'),
  cameraSource: z.enum(CAMERA_SOURCES).default('coffee'),
  cameraPermission: z
    .enum(['undetermined', 'granted', 'denied'])
    .default('undetermined'),
});

export type PreviewParameters = z.input<typeof previewSettingsSchema>;
export type PreviewSettings = z.output<typeof previewSettingsSchema>;

/** `window.parent` is the page with the address bar, with or without the phone frame. */
export function readPreviewSettings(): PreviewSettings {
  const parameters = Object.fromEntries(
    new URLSearchParams(window.parent.location.search),
  );
  const result = previewSettingsSchema.safeParse(parameters);
  if (!result.success) {
    throw new Error(`Invalid URL parameter:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Updates the address without a reload. An empty `value` removes the parameter. */
export function writePreviewParameter(
  name: keyof PreviewParameters,
  value: string,
): void {
  const url = new URL(window.parent.location.href);
  if (value) {
    url.searchParams.set(name, value);
  } else {
    url.searchParams.delete(name);
  }
  window.parent.history.replaceState(null, '', url);
}
