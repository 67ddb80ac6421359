import type { PreviewServices } from './createPreviewServices';
import type { PreviewSettings } from './previewSettings';

export function applyOutcomes(
  services: PreviewServices,
  settings: PreviewSettings,
): void {
  const { offline } = settings;
  services.ratesSource.outcome = offline ? 'networkError' : settings.rates;
  services.crashSink.outcome = offline ? 'networkError' : settings.crashUpload;
  services.billing.connection = offline ? 'unreachable' : settings.store;
  services.billing.outcome = settings.purchase;
  services.AdSlot.outcome = settings.ads;
  services.recognizer.outcome = settings.recognizer;
  services.sharing.outcome = settings.sharing;
  services.storage.outcome = settings.storage;
}
