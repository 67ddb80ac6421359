import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runReactNativeCli } from './runReactNativeCli';

const TOOLING_PATH_PATTERN = /^(dev|test|scripts)\/|^src\/.*\.test\.tsx?$/;

/** Returns the path of the release bundle for `platform`. Throws if it contains tooling or tests. */
export function buildBundle(platform: string, outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, { recursive: true });
  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    // Gradle and Xcode also pass unminified code to hermesc.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
  });

  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sourcePaths = sourceMap.sources.map(source =>
    path.relative(process.cwd(), source),
  );
  if (!sourcePaths.includes('App.tsx')) {
    throw new Error(`${sourceMapPath} does not list App.tsx`);
  }
  const toolingPaths = sourcePaths.filter(sourcePath =>
    TOOLING_PATH_PATTERN.test(sourcePath),
  );
  if (toolingPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${toolingPaths.join(', ')}`,
    );
  }
  return bundlePath;
}
