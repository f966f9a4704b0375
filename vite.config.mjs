import {createRequire} from 'node:module';
import {defineConfig} from 'vite';
import {editorPage} from './dev/vite/editor_page.mjs';
import {forwarding} from './dev/vite/forwarding.mjs';
import {printing} from './dev/vite/printing.mjs';
import {compileApp, compileLibraries} from './dev/vite/worklets.mjs';

const require = createRequire(import.meta.url);
const {buildLicences} = require('./scripts/build_licences');
const {readEndpoints} = require('./scripts/endpoints');

// Libraries ship `.web.js` files of their own. Deckle has none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'};

export default defineConfig(({mode}) => {
  const isOptimised = mode === 'production';
  return {
    root: 'dev',
    cacheDir: '../generated/vite',
    assetsInclude: ['**/*.docx'],
    define: {__DEV__: String(!isOptimised), global: 'globalThis'},
    plugins: [
      editorPage({minify: isOptimised}),
      {name: 'licences', configResolved: buildLicences},
      forwarding(readEndpoints()),
      printing(),
      compileApp(),
      compileLibraries(),
    ],
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
    },
    optimizeDeps: {
      // Babel adds this import after the scan, and a late find would reload the first visit.
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        resolve: {extensions},
        moduleTypes,
        plugins: [compileLibraries()],
      },
    },
    build: {
      outDir: '../generated/preview',
      emptyOutDir: true,
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes,
        checks: {moduleLevelDirective: false, pluginTimings: false},
      },
    },
    server: {host: '127.0.0.1'},
  };
});
