import {createRequire} from 'node:module';
import path from 'node:path';

const {buildPage} = createRequire(import.meta.url)('../../scripts/build_page');

/** Builds the editor page before the app, and again whenever one of its sources changes. */
export function editorPage({minify}) {
  let sources = [];
  return {
    name: 'editor-page',
    configResolved() {
      sources = buildPage({minify});
    },
    configureServer({watcher, config}) {
      watcher.add(path.resolve('src')).on('change', file => {
        try {
          sources = sources.includes(file) ? buildPage({minify}) : sources;
        } catch (error) {
          config.logger.error(error.message);
        }
      });
    },
  };
}
