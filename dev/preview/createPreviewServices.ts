import { parseAppData } from '../../src/storage/parseAppData';
import { createPreviewCamera } from '../camera/createPreviewCamera';
import { createFakeAdSlot } from '../fakes/createFakeAdSlot';
import { createFakeClock } from '../fakes/createFakeClock';
import { createSharedFakes } from '../fakes/createSharedFakes';
import { createPreviewRecognizer } from '../recognizer/createPreviewRecognizer';
import { createPreviewStorage } from './createPreviewStorage';
import { PREVIEW_AD_SLOTS } from './previewAdSlots';
import type { PreviewSettings } from './previewSettings';

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;

export async function createPreviewServices(settings: PreviewSettings) {
  const now = new Date(settings.time ?? Date.now());
  const clock = createFakeClock(now, { isRunning: true });
  const storage = createPreviewStorage(settings, now);
  const { entitlement } = parseAppData(
    await storage.getMany(['entitlement']),
  ).data;

  const fakes = createSharedFakes(clock, entitlement);
  const browserLocale = new Intl.Locale(
    Intl.DateTimeFormat().resolvedOptions().locale,
  );
  fakes.device.languageCodes = [settings.language ?? browserLocale.language];

  const camera = createPreviewCamera();
  camera.settings.setState({
    outcome: settings.camera,
    source: settings.cameraSource,
    permissionStatus: settings.cameraPermission,
  });

  return {
    ...fakes,
    AdSlot: createFakeAdSlot(PREVIEW_AD_SLOTS, settings.ads),
    camera,
    clock,
    recognizer: createPreviewRecognizer(),
    storage,
  };
}
