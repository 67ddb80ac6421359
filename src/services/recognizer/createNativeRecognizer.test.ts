import { setImmediate as flushPromises } from 'node:timers/promises';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { RECOGNITION_LABELS } from '../../data/productLabels';
import { createNativeRecognizer } from './createNativeRecognizer';

jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(),
}));

const WHITE_IMAGE = {
  width: 224,
  height: 224,
  pixels: new Uint8Array(224 * 224 * 3).fill(255),
};

function setUpRecognizer() {
  // Like the library, the mock returns the same buffer from every run.
  const output = new Float32Array(RECOGNITION_LABELS.length + 1);
  function writeOutput(label: string) {
    output.fill(0)[RECOGNITION_LABELS.indexOf(label)] = 0.75;
    return [output.buffer];
  }
  const run = jest.fn(async (_inputs: ArrayBuffer[]) => writeOutput('mug'));
  const loadMock = jest.mocked<any>(loadTensorflowModel).mockReset();
  loadMock.mockResolvedValue({ inputs: [{ shape: [1, 224, 224, 3] }], run });
  return { recognizer: createNativeRecognizer(), loadMock, run, writeOutput };
}

async function loadRecognizer() {
  const mocks = setUpRecognizer();
  await mocks.recognizer.loadModel();
  mocks.run.mockClear();
  return mocks;
}

describe('createNativeRecognizer', () => {
  it('loads nothing until it is used', () => {
    const { loadMock } = setUpRecognizer();

    expect(loadMock).not.toHaveBeenCalled();
  });

  it('loads the bundled model once, without delegates', async () => {
    const { recognizer, loadMock } = setUpRecognizer();

    await Promise.all([recognizer.loadModel(), recognizer.loadModel()]);
    await recognizer.recognize(WHITE_IMAGE);

    expect(loadMock.mock.calls).toEqual([
      [{ testUri: expect.stringContaining('classifier.tflite') }, []],
    ]);
  });

  it('loads again after a failed load', async () => {
    const { recognizer, loadMock } = setUpRecognizer();
    loadMock.mockRejectedValueOnce(new Error('out of memory'));

    await expect(recognizer.loadModel()).rejects.toThrow('out of memory');
    await expect(recognizer.loadModel()).resolves.toBeUndefined();
  });

  it('runs the model once while loading', async () => {
    const { recognizer, run } = setUpRecognizer();

    await recognizer.loadModel();

    expect(run).toHaveBeenCalledTimes(1);
  });

  it('passes the pixels as one float32 buffer', async () => {
    const { recognizer, run } = await loadRecognizer();

    await recognizer.recognize(WHITE_IMAGE);

    const [inputBuffer] = run.mock.calls[0][0];
    expect(new Set(new Float32Array(inputBuffer))).toEqual(new Set([1]));
  });

  it('names the most likely output', async () => {
    const { recognizer } = await loadRecognizer();

    const [topCandidate] = await recognizer.recognize(WHITE_IMAGE);

    expect(topCandidate).toEqual({ label: 'mug', confidence: 0.75 });
  });

  it('rejects an input of the wrong byte length', async () => {
    const { recognizer } = await loadRecognizer();

    await expect(
      recognizer.recognize({ ...WHITE_IMAGE, pixels: new Uint8Array(3) }),
    ).rejects.toThrow('input must have 602112 bytes, got 12');
  });

  it('starts no run while another is in progress', async () => {
    const { recognizer, run } = await loadRecognizer();
    run.mockReturnValueOnce(new Promise(() => {}));

    recognizer.recognize(WHITE_IMAGE);
    recognizer.recognize(WHITE_IMAGE);
    await flushPromises();

    expect(run).toHaveBeenCalledTimes(1);
  });

  it('gives concurrent calls their own results', async () => {
    const { recognizer, run, writeOutput } = await loadRecognizer();
    run.mockImplementationOnce(async () => writeOutput('apple'));

    const results = await Promise.all([
      recognizer.recognize(WHITE_IMAGE),
      recognizer.recognize(WHITE_IMAGE),
    ]);

    expect(results.map(([{ label }]) => label)).toEqual(['apple', 'mug']);
  });

  it('runs again after a failed run', async () => {
    const { recognizer, run } = await loadRecognizer();
    run.mockRejectedValueOnce(new Error('invoke failed'));

    await expect(recognizer.recognize(WHITE_IMAGE)).rejects.toThrow(
      'invoke failed',
    );
    await expect(recognizer.recognize(WHITE_IMAGE)).resolves.toHaveLength(3);
  });
});
