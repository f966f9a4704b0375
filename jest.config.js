const ES_MODULES = [
  'birpc',
  'iconv-lite',
  'lodash-es',
  'nanoid',
  'p-timeout',
  'stemmer',
];

const project = (displayName, settings) => ({
  displayName,
  transform: {'\\.m?js$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')})/)`],
  ...settings,
});

const inBrowser = {
  globalSetup: './test/e2e/support/start_preview.js',
  globalTeardown: './test/e2e/support/stop_preview.js',
};

module.exports = {
  maxWorkers: 3,
  testTimeout: 120000,
  projects: [
    project('unit', {
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['/test/(e2e|corpus|webkit)/'],
      globalSetup: './test/support/build_generated.js',
    }),
    project('e2e', {
      testMatch: ['<rootDir>/test/e2e/**/*.test.js'],
      ...inBrowser,
    }),
    project('webkit', {
      testMatch: ['<rootDir>/test/webkit/**/*.test.js'],
      globalSetup: './test/support/build_generated.js',
    }),
    project('corpus', {
      testMatch: ['<rootDir>/test/corpus/**/*.test.js'],
      ...inBrowser,
    }),
  ],
};
