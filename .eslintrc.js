const { readdirSync } = require('node:fs');
const path = require('node:path');

const STATE_LAYERS = [
  'store',
  'storage',
  'services',
  'config',
  'data',
  'domain',
];
const VIEW_LAYERS = [
  'components',
  'hooks',
  'providers',
  'navigation',
  'i18n',
  'ui',
];

/** What each directory of `src/` may import from `src/`, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  ui: [],
  config: ['domain'],
  data: ['domain', 'ui/illustrations.ts'],
  i18n: ['data', 'domain'],
  'services/*': ['services', 'config', 'data', 'domain'],
  storage: ['services', 'config', 'data', 'domain'],
  store: STATE_LAYERS,
  providers: [...VIEW_LAYERS, ...STATE_LAYERS],
  hooks: [...VIEW_LAYERS, ...STATE_LAYERS],
  components: [...VIEW_LAYERS, ...STATE_LAYERS],
};

for (const area of readdirSync(path.join(__dirname, 'src/screens'))) {
  ALLOWED_IMPORTS[`screens/${area}`] = [...VIEW_LAYERS, ...STATE_LAYERS];
}

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `src/${layer}/**/*`,
    from: 'src',
    except: [...new Set([layer, ...allowedLayers])],
    message: `See ALLOWED_IMPORTS['${layer}'] in .eslintrc.js.`,
  })),
  {
    target: 'src/{screens,components,hooks,providers}/**/*',
    from: 'src/navigation/*Navigator.tsx',
    message: 'Navigators import screens. Import only the route types.',
  },
  {
    target: ['src', 'App.tsx', 'index.js'],
    from: ['dev', 'test', 'scripts'],
    message: 'The app must build without its tooling.',
  },
];

const ICON_BARREL_PATHS = [
  'lucide-react-native',
  'lucide-react-native/icons',
].map(name => ({
  name,
  allowTypeImports: true,
  message: "The barrel adds 1.9 MB. Import 'lucide-react-native/icons/<name>'.",
}));

const PHONE_ONLY_IMPORTS = {
  group: [
    'react-native-bootsplash',
    'react-native-fast-tflite',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-vision-camera',
    'createNative*',
    'Native*',
    'native[A-Z]*',
    'hermes[A-Z]*',
  ],
  caseSensitive: true,
  message: 'Phone-only code reaches the app through AppServices.',
};

const NETWORK_MESSAGE = 'Only the rates and crash services use the network.';
const NETWORK_IMPORTS = { group: ['axios'], message: NETWORK_MESSAGE };
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

const REACT_IMPORTS = {
  group: ['react', 'react-*', '@react-*'],
  message: 'Domain rules do not depend on React or React Native.',
};

const MOMENT_LOCALE_IMPORTS = {
  group: ['moment/locale/*', 'moment/min/*'],
  message:
    'Importing a locale makes it global, which changes the digits of stored dates.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: ICON_BARREL_PATHS,
        patterns: [MOMENT_LOCALE_IMPORTS, ...patterns],
      },
    ],
  };
}

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', '@typescript-eslint'],
  ignorePatterns: ['/android', '/ios', '/build', '/coverage', '/vendor'],
  settings: {
    'import/resolver': {
      node: { extensions: ['.ts', '.tsx', '.js', '.json'] },
    },
  },
  rules: {
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'parent', 'sibling'],
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'never',
      },
    ],
    'import/no-duplicates': 'error',
    '@typescript-eslint/no-explicit-any': 'error',
    ...restrictImports(),
  },
  overrides: [
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: IMPORT_ZONES },
        ],
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...NETWORK_GLOBALS.map(property => ({
            property,
            message: NETWORK_MESSAGE,
          })),
        ],
        ...restrictImports(PHONE_ONLY_IMPORTS, NETWORK_IMPORTS),
      },
    },
    {
      files: ['src/domain/**'],
      rules: restrictImports(
        PHONE_ONLY_IMPORTS,
        NETWORK_IMPORTS,
        REACT_IMPORTS,
      ),
    },
    {
      files: ['src/services/**', 'index.js'],
      rules: restrictImports(NETWORK_IMPORTS),
    },
    {
      files: ['src/services/{rates,crash,http}/**'],
      rules: restrictImports(),
    },
    {
      files: ['dev/**', 'test/browser/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
    },
    {
      files: [...TEST_FILES, 'test/support/**', 'test/fakes/**'],
      env: { jest: true },
      rules: {
        '@typescript-eslint/no-explicit-any': 'off',
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] },
        ],
      },
    },
  ],
};
