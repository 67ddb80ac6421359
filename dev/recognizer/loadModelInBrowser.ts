import modelUrl from '../../assets/models/classifier.tflite?url';
import type { ModelRunner } from '../../src/services/recognizer/ModelRunner';
import { loadLiteRtModel } from './loadLiteRtModel';

/** Vite serves LiteRT's WebAssembly files at the site root, so no other host is contacted. */
export function loadModelInBrowser(): Promise<ModelRunner> {
  return loadLiteRtModel(modelUrl, '/');
}
