import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/**
 * Builds the preview into a temporary directory and serves it on a free port, so later edits and
 * concurrent runs do not affect it. Only the 'development' mode keeps React's warnings.
 */
export async function servePreviewBuild(mode: 'development' | 'production') {
  const { build, preview } = await import('vite');
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hourtag-preview-'));
  process.once('exit', () =>
    rmSync(outputDirectory, { recursive: true, force: true }),
  );

  process.env.NODE_ENV = mode;
  const config = {
    mode,
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: mode === 'production' },
    preview: { host: '127.0.0.1', port: 0 },
  } as const;
  await build(config);
  const server = await preview(config);

  const url = server.resolvedUrls?.local[0];
  if (!url) {
    throw new Error('The preview server has no local URL');
  }
  return { url, close: () => server.close() };
}
