import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { transformAsync } from '@babel/core';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');
const CACHE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/.cache/worklets',
);
// A change to either file invalidates the cache.
const COMPILER_PATHS = [
  import.meta.filename,
  path.join(
    PROJECT_DIRECTORY,
    'node_modules/react-native-worklets/package.json',
  ),
];

const WORKLET_PACKAGE_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\//;

function hashText(text) {
  return createHash('sha256').update(text).digest('hex');
}

async function compileWorklets(sourceCode, filename) {
  const { code, map } = await transformAsync(sourceCode, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['jsx', 'typescript'],
    },
    plugins: ['react-native-worklets/plugin'],
  });
  return { code, map };
}

/** Runs the worklets Babel plugin. Its output is cached, because it takes most of a build's time. */
export function createWorkletsPlugin() {
  const compilerHash = hashText(
    COMPILER_PATHS.map(filePath => readFileSync(filePath, 'utf8')).join(),
  );
  mkdirSync(CACHE_DIRECTORY, { recursive: true });

  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: /worklet|reanimated|gesture-handler/i },
      async handler(sourceCode, filename) {
        if (
          filename.includes('node_modules') &&
          !WORKLET_PACKAGE_PATTERN.test(filename)
        ) {
          return null;
        }
        const cacheKey = hashText(
          [compilerHash, process.env.NODE_ENV, filename, sourceCode].join('\n'),
        );
        const cachePath = path.join(CACHE_DIRECTORY, `${cacheKey}.json`);
        if (existsSync(cachePath)) {
          return JSON.parse(readFileSync(cachePath, 'utf8'));
        }
        const result = await compileWorklets(sourceCode, filename);
        // The rename is atomic, so a concurrent build never reads a partial file.
        const temporaryPath = `${cachePath}.${process.pid}`;
        writeFileSync(temporaryPath, JSON.stringify(result));
        renameSync(temporaryPath, cachePath);
        return result;
      },
    },
  };
}
