/** What each folder of src/ may import, besides itself. */
const LAYERS = {
  screens: ['components', 'stores', 'theme', 'utils'],
  components: ['stores', 'theme', 'utils'],
  stores: ['api', 'utils'],
  api: ['utils'],
  device: ['utils'],
  theme: [],
  utils: [],
  editor: ['formats', 'utils/rpc.js'],
  formats: [],
};

const PHONE_ONLY = [
  '@dr.pogodin/react-native-fs',
  '@react-native-documents/picker',
  '@react-native-menu/menu',
  '@react-native-ml-kit/text-recognition',
  'react-native-html-to-pdf',
  'react-native-image-crop-picker',
  'react-native-sfsymbols',
  'react-native-share',
  'react-native-simple-toast',
  'react-native-vision-camera',
  'react-native-webview',
];

const zones = [
  {target: './src', from: ['./dev', './test', './bench', './scripts']},
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map(name => `./${name}`),
  })),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['generated/', 'android/', 'ios/', 'vendor/'],
  env: {es2022: true},
  settings: {'import/ignore': ['node_modules', '\\.(json|css)$']},
  rules: {
    'import/default': 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-extraneous-dependencies': 'error',
    'import/no-restricted-paths': ['error', {zones}],
    'import/no-unresolved': [
      'error',
      {ignore: ['^[^.]', '/generated/', '\\?']},
    ],
    'import/order': [
      'error',
      {alphabetize: {order: 'asc', caseInsensitive: true}},
    ],
  },
  overrides: [
    {
      files: ['*.mjs'],
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
      env: {node: true},
    },
    {files: ['scripts/**', 'test/**', 'bench/**'], env: {node: true}},
    {files: ['test/**'], env: {jest: true}},
    {
      files: ['bench/*.js'],
      rules: {
        'import/no-extraneous-dependencies': ['error', {packageDir: __dirname}],
      },
    },
    {
      files: [
        'src/editor/**',
        'dev/**',
        'test/e2e/**',
        'test/corpus/**',
        'test/webkit/**',
        'bench/**',
      ],
      env: {browser: true},
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/device/**'],
      rules: {'no-restricted-imports': ['error', ...PHONE_ONLY]},
    },
    {
      files: ['src/editor/**', 'src/formats/**'],
      rules: {
        'no-restricted-imports': ['error', {patterns: ['react*', '@react*']}],
      },
    },
    {
      files: ['src/formats/**'],
      env: {'shared-node-browser': true},
      rules: {'no-restricted-globals': ['error', 'window', 'document']},
    },
  ],
};
