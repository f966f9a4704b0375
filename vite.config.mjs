import {defineConfig} from 'vite';
import {editorPage} from './dev/vite/editor_page.mjs';
import {forwarding} from './dev/vite/forwarding.mjs';
import {licences} from './dev/vite/licences.mjs';
import {compileApp, compileLibraries} from './dev/vite/worklets.mjs';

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
      licences(),
      forwarding(),
      compileApp(),
      compileLibraries(),
    ],
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
    },
    optimizeDeps: {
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
