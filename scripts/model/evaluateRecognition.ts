import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createRecognizer } from '../../src/services/recognizer/createRecognizer';
import {
  calculateMetrics,
  type Prediction,
} from './evaluation/calculateMetrics';
import { readUnseenSourcePaths } from './evaluation/readUnseenSourcePaths';
import { loadModelInNode } from './loadModelInNode';
import { MODEL_PATH } from './modelPaths';
import { type LabelledPhoto, listPhotos } from './photos/listPhotos';
import { readPhoto } from './photos/readPhoto';
import { reportProgress } from './reportProgress';
import { runCommand } from './runCommand';

const USAGE =
  'Usage: npm run evaluate:recognition -- <photoDirectory> [--model <file>] [--training <photoDirectory>]';

interface PhotoPrediction extends Prediction {
  filePath: string;
}

async function recognizePhotos(
  modelPath: string,
  photos: LabelledPhoto[],
): Promise<PhotoPrediction[]> {
  const recognizer = createRecognizer(() =>
    loadModelInNode(readFileSync(modelPath)),
  );
  const predictions: PhotoPrediction[] = [];
  for (const { filePath, label } of photos) {
    const candidates = await recognizer.recognize(await readPhoto(filePath));
    predictions.push({ filePath, expectedLabel: label, candidates });
    reportProgress('Recognising photos', predictions.length, photos.length);
  }
  return predictions;
}

async function evaluateRecognition(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { model: { type: 'string' }, training: { type: 'string' } },
  });
  const [photoDirectory] = positionals;
  if (!photoDirectory) {
    throw new Error(USAGE);
  }
  const unseenSourcePaths = readUnseenSourcePaths(photoDirectory);
  const trainedLabels = values.training
    ? new Set(listPhotos(values.training).map(photo => photo.label))
    : undefined;

  const predictions = await recognizePhotos(
    values.model ?? MODEL_PATH,
    listPhotos(photoDirectory),
  );
  const subsets = {
    'all photos': predictions,
    'unseen source': predictions.filter(({ filePath }) =>
      unseenSourcePaths.has(filePath),
    ),
    'no training photos': predictions.filter(
      ({ expectedLabel }) => trainedLabels && !trainedLabels.has(expectedLabel),
    ),
  };
  console.table(
    Object.fromEntries(
      Object.entries(subsets)
        .filter(([, subset]) => subset.length > 0)
        .map(([name, subset]) => [name, calculateMetrics(subset)]),
    ),
  );
  console.log(JSON.stringify(calculateMetrics(predictions)));
}

runCommand(evaluateRecognition);
