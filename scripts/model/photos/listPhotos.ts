import { readdirSync } from 'node:fs';
import path from 'node:path';

const PHOTO_FILE_PATTERN = /\.(jpe?g|png|webp)$/i;

export interface LabelledPhoto {
  filePath: string;
  label: string;
}

/** Lists the files `<photoDirectory>/<label>/<photo>`, sorted by path. */
export function listPhotos(photoDirectory: string): LabelledPhoto[] {
  const photos = readdirSync(photoDirectory, {
    encoding: 'utf8',
    recursive: true,
  })
    .filter(file => PHOTO_FILE_PATTERN.test(file) && file.includes(path.sep))
    .sort()
    .map(file => ({
      filePath: path.join(photoDirectory, file),
      label: path.dirname(file),
    }));
  if (photos.length === 0) {
    throw new Error(
      `photoDirectory ${photoDirectory} has no <label>/<photo>.jpg files`,
    );
  }
  return photos;
}
