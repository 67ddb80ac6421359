import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { PreviewControls } from './controls/PreviewControls';
import { applyOutcomes } from './preview/applyOutcomes';
import { createPreviewServices } from './preview/createPreviewServices';
import { readPreviewSettings } from './preview/previewSettings';
import { suppressClickAfterDrag } from './preview/suppressClickAfterDrag';

/** The counterpart of the phone's `index.js`: runs the app on stand-ins. */
export async function startApp(): Promise<void> {
  const settings = readPreviewSettings();
  const services = await createPreviewServices(settings);
  applyOutcomes(services, settings);
  window.fakes = services;
  suppressClickAfterDrag();

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.querySelector('#root'),
    initialProps: { services },
  });

  // The controls run here, beside the stand-ins, and render into the page around the iframe.
  const controlsElement =
    window.frameElement?.ownerDocument.querySelector('#controls');
  if (controlsElement) {
    createRoot(controlsElement).render(<PreviewControls services={services} />);
  }
}
