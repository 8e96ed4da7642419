// Layers of src/, from top to bottom. A layer imports only from later rows.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context', 'features'],
  ['services'],
  ['calculators', 'validations'],
  ['models', 'theme', 'i18n', 'utils', 'assets', 'platform'],
];
const FIRST_LAYER_WITHOUT_REACT = 5;

// Present in Node or the browser, but absent from Hermes or forbidden offline.
const UNAVAILABLE_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'WebSocket',
  'XMLHttpRequest',
  'crypto',
  'document',
  'fetch',
  'localStorage',
  'navigator',
  'process',
  'structuredClone',
  'window',
];
const UNAVAILABLE_INTL_MEMBERS = [
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
];

function restrictImports(extraPatterns) {
  const patterns = ['**/dev/**', '**/test/**', '**/platform/native/**'];
  return {
    'no-restricted-imports': [
      'error',
      {patterns: [...patterns, ...extraPatterns]},
    ],
  };
}

const layerOverrides = LAYERS.map((directories, index) => ({
  files: directories.map(directory => `src/${directory}/**`),
  rules: restrictImports([
    ...LAYERS.slice(0, index)
      .flat()
      .flatMap(layer => [`../${layer}/**`, `../../${layer}/**`]),
    ...(index >= FIRST_LAYER_WITHOUT_REACT ? ['react'] : []),
  ]),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'react/react-in-jsx-scope': 'off',
      },
    },
    {
      files: ['src/**'],
      rules: {
        ...restrictImports([]),
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
        'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'JSXElement > JSXExpressionContainer > Literal[value=" "]',
            message:
              'React Native rejects a space outside Text. Inside Text, put it in the string.',
          },
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
          {object: 'Array', property: 'fromAsync'},
          ...UNAVAILABLE_INTL_MEMBERS.map(property => ({
            object: 'Intl',
            property,
          })),
        ],
      },
    },
    ...layerOverrides,
    {files: ['dev/**', 'test/**'], env: {node: true, browser: true}},
    {
      files: ['test/**'],
      env: {jest: true},
      rules: {
        'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
      },
    },
  ],
};
