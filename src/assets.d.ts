declare module '*.webp' {
  const source: import('react-native').ImageRequireSource;
  export default source;
}

declare module '*.png' {
  const source: import('react-native').ImageRequireSource;
  export default source;
}

declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}
