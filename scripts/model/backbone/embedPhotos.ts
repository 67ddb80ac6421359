import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { toModelInput } from '../../../src/domain/recognition/toModelInput';
import { loadModelInNode } from '../loadModelInNode';
import type { LabelledPhoto } from '../photos/listPhotos';
import { readPhoto } from '../photos/readPhoto';
import { reportProgress } from '../reportProgress';
import { serializeModel } from '../tflite/serializeModel';
import type { Backbone } from './convertBackbone';

export interface EmbeddedPhoto extends LabelledPhoto {
  embedding: Float32Array;
}

/** Runs the backbone on each photo. Results are cached by the content of the backbone and the photo. */
export async function embedPhotos(
  backbone: Backbone,
  photos: LabelledPhoto[],
  cacheDirectory: string,
): Promise<EmbeddedPhoto[]> {
  const modelBytes = serializeModel(backbone.embedding);
  const modelHash = createHash('sha256').update(modelBytes);
  const runModel = await loadModelInNode(modelBytes);
  mkdirSync(cacheDirectory, { recursive: true });

  const embeddedPhotos: EmbeddedPhoto[] = [];
  for (const photo of photos) {
    const cacheKey = modelHash.copy().update(readFileSync(photo.filePath));
    const cachePath = path.join(cacheDirectory, cacheKey.digest('hex'));
    if (!existsSync(cachePath)) {
      const image = await readPhoto(photo.filePath);
      writeFileSync(cachePath, await runModel(toModelInput(image)));
    }
    const { buffer } = new Uint8Array(readFileSync(cachePath));
    embeddedPhotos.push({ ...photo, embedding: new Float32Array(buffer) });
    reportProgress('Embedding photos', embeddedPhotos.length, photos.length);
  }
  return embeddedPhotos;
}
