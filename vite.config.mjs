import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './dev/createWorkletsPlugin.mjs';

const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

function resolvePath(relativePath) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
  };

  return {
    root: resolvePath('dev'),
    // LiteRT fetches its WebAssembly files by name from one directory.
    publicDir: resolvePath('node_modules/@litertjs/core/wasm'),
    assetsInclude: ['**/*.tflite'],
    define,
    plugins: [createWorkletsPlugin()],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      // Each icon is its own entry point, so a newly imported one would restart the optimiser.
      exclude: ['lucide-react-native'],
      // The optimiser does not scan the model's worker, which imports LiteRT.
      include: ['react-native-svg', '@litertjs/core'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: resolvePath('build/preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
    },
  };
});
