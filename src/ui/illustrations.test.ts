import {
  listProjectFiles,
  readProjectFile,
} from '../../test/support/projectFiles';
import { ILLUSTRATIONS } from './illustrations';

it('bundles only illustrations that the code or the data names', () => {
  const sourceText = listProjectFiles('src', /\.tsx?$|^data\/.*\.json$/)
    .filter(path => !/\.test\.|illustrations\.ts$/.test(path))
    .map(path => readProjectFile(`src/${path}`))
    .join('\n');

  const unusedNames = Object.keys(ILLUSTRATIONS).filter(
    name =>
      !new RegExp(`'${name}'|(=|"illustration": )"${name}"`).test(sourceText),
  );

  expect(unusedNames).toEqual([]);
});
