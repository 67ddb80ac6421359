import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { convertBackbone } from './backbone/convertBackbone';
import { embedPhotos } from './backbone/embedPhotos';
import { readTfjsGraph } from './backbone/readTfjsGraph';
import { createPriorOutput, createProductOutput } from './head/modelOutputs';
import { trainHead } from './head/trainHead';
import { PRODUCT_LABELS } from './modelLabels';
import { LABELS_PATH, MODEL_PATH } from './modelPaths';
import { createCompositePhotos } from './photos/createCompositePhotos';
import { listPhotos } from './photos/listPhotos';
import { runCommand } from './runCommand';
import { serializeModel } from './tflite/serializeModel';
import { validateTrainingLabels } from './validateTrainingLabels';

const USAGE =
  'Usage: npm run build:model -- <packageDirectory> <photoDirectory> [--cache <directory>] [--baseline <file>]';

function writeOutput(outputPath: string, content: string | Uint8Array): void {
  writeFileSync(outputPath, content);
  console.log(`Wrote ${outputPath} (${content.length} bytes)`);
}

async function buildModel(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      cache: { type: 'string', default: 'build/embeddings' },
      baseline: { type: 'string' },
    },
  });
  const [packageDirectory, photoDirectory] = positionals;
  if (!packageDirectory || !photoDirectory) {
    throw new Error(USAGE);
  }
  const photos = listPhotos(photoDirectory);
  validateTrainingLabels(photos.map(photo => photo.label));

  const backbone = convertBackbone(readTfjsGraph(packageDirectory));
  if (values.baseline) {
    writeOutput(values.baseline, serializeModel(createPriorOutput(backbone)));
  }
  const compositePhotos = await createCompositePhotos(
    photos,
    path.join(values.cache, 'composites'),
  );
  const embeddedPhotos = await embedPhotos(
    backbone,
    [...photos, ...compositePhotos],
    values.cache,
  );
  const head = trainHead(backbone.classifier, embeddedPhotos);
  writeOutput(MODEL_PATH, serializeModel(createProductOutput(backbone, head)));
  writeOutput(LABELS_PATH, `${JSON.stringify(PRODUCT_LABELS, null, 2)}\n`);
}

runCommand(buildModel);
