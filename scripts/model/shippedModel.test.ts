import { readFileSync } from 'node:fs';
import { RECOGNITION_LABELS } from '../../src/data/productLabels';
import { createRecognizer } from '../../src/services/recognizer/createRecognizer';
import { loadModelInNode } from './loadModelInNode';
import { PRODUCT_LABELS } from './modelLabels';
import { MODEL_PATH } from './modelPaths';
import { readPhoto } from './photos/readPhoto';

const modelBytes = new Uint8Array(readFileSync(MODEL_PATH));
const recognizer = createRecognizer(() => loadModelInNode(modelBytes));

async function recognizeSample(name: string) {
  const image = await readPhoto(`dev/samples/${name}.jpg`);
  const [topCandidate] = await recognizer.recognize(image);
  return topCandidate;
}

describe('the shipped model', () => {
  it('recognises a cup of coffee', async () => {
    const { label, confidence } = await recognizeSample('coffee');

    expect(label).toBe('coffee');
    expect(confidence).toBeGreaterThan(0.4);
  });

  it.each(['cat', 'brick'])('finds no product in the %s photo', async name => {
    const { confidence } = await recognizeSample(name);

    expect(confidence).toBeLessThan(0.4);
  });

  it('is at most 13 MB', () => {
    expect(modelBytes.length).toBeLessThanOrEqual(13_000_000);
  });

  it('has the labels of the label map, in the same order', () => {
    expect(RECOGNITION_LABELS).toEqual(PRODUCT_LABELS);
  });
});
