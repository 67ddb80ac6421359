import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { createCompositePhotos } from './createCompositePhotos';
import { readPhoto } from './readPhoto';

jest.mock('../reportProgress');

const directory = mkdtempSync(path.join(tmpdir(), 'composites-'));

/** Writes a black square with a border of `backgroundColor`. */
async function writePhoto(label: string, backgroundColor: string) {
  const filePath = path.join(directory, `${label}_${backgroundColor}.png`);
  await sharp({
    create: { width: 112, height: 112, channels: 3, background: 'black' },
  })
    .extend({
      top: 56,
      bottom: 56,
      left: 56,
      right: 56,
      background: backgroundColor,
    })
    .toFile(filePath);
  return { filePath, label };
}

async function readCompositePixel(x: number, y: number) {
  const [{ filePath }] = await createCompositePhotos(
    [await writePhoto('background', 'blue'), await writePhoto('mug', 'white')],
    directory,
  );
  const { pixels } = await readPhoto(filePath);
  const offset = (y * 224 + x) * 3;
  return [...pixels.subarray(offset, offset + 3)];
}

afterAll(() => rmSync(directory, { recursive: true }));

describe('createCompositePhotos', () => {
  it('replaces white pixels with the background photo', async () => {
    expect(await readCompositePixel(112, 35)).toEqual([0, 0, 255]);
  });

  it('keeps the product, slightly brightened', async () => {
    expect(await readCompositePixel(112, 112)).toEqual([12, 12, 12]);
  });

  it('skips a photo without a white background', async () => {
    const photos = [
      await writePhoto('background', 'blue'),
      await writePhoto('mug', 'yellow'),
    ];

    expect(await createCompositePhotos(photos, directory)).toEqual([]);
  });

  it('rejects photos that include no background', async () => {
    const photos = [await writePhoto('mug', 'white')];

    await expect(createCompositePhotos(photos, directory)).rejects.toThrow(
      'photos must include the label background',
    );
  });
});
