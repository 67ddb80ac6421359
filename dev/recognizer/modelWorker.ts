// LiteRT calls importScripts, which only a classic worker has, and that allows no static imports.
Promise.all([import('comlink'), import('./loadLiteRtModel')]).then(
  ([{ expose, proxy }, { loadLiteRtModel }]) => {
    // Vite serves LiteRT's WebAssembly files at the site root, so no other host is contacted.
    expose((modelUrl: string) => loadLiteRtModel(modelUrl, '/').then(proxy));
    postMessage('ready');
  },
  reportError,
);
