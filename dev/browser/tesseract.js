import englishUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import hindiUrl from '@tesseract.js-data/hin/4.0.0_best_int/hin.traineddata.gz?url';
import {set} from 'idb-keyval';
import once from 'lodash-es/once';
import {createWorker, OEM, PSM} from 'tesseract.js';
import workerUrl from 'tesseract.js/dist/worker.min.js?url';
import coreUrl from 'tesseract.js-core/tesseract-core-simd-lstm.js?url';
import wasmUrl from 'tesseract.js-core/tesseract-core-simd-lstm.wasm?url';

const CACHE = 'tesseract';
const QUIET = {debug_file: '/dev/null'};

function download(url) {
  const blob = fetch(url).then(response => response.blob());
  // A reload may cut it short, which is no error unless a scan is waiting for it.
  blob.catch(() => {});
  return blob;
}

const scriptUrl = (...parts) =>
  URL.createObjectURL(new Blob(parts, {type: 'text/javascript'}));

// A phone has its models from the install, so the preview takes its own as it loads.
// As Blobs they stay outside the JavaScript heap, and nothing is parsed until a scan.
const ENGINE = [workerUrl, coreUrl, wasmUrl].map(download);
const MODELS = {eng: download(englishUrl), hin: download(hindiUrl)};

const enginePaths = once(async () => {
  const [worker, core, wasm] = await Promise.all(ENGINE);
  const locateWasm = `
    const createCore = TesseractCore;
    TesseractCore = options =>
      createCore({...options, locateFile: () => '${URL.createObjectURL(wasm)}'});`;
  return {
    workerPath: scriptUrl(worker),
    // A path that does not end in .js is taken for a folder.
    corePath: `${scriptUrl(core, locateWasm)}#.js`,
  };
});

async function cacheModel(language) {
  const model = await (await MODELS[language]).arrayBuffer();
  await set(`${CACHE}/${language}.traineddata`, new Uint8Array(model));
}

/** Starts Tesseract for `languages`, such as 'hin+eng', without a request. */
export async function startTesseract(languages) {
  await Promise.all(languages.split('+').map(cacheModel));
  const options = {
    ...(await enginePaths()),
    workerBlobURL: false,
    cachePath: CACHE,
    cacheMethod: 'readOnly',
    // The default is a public host.
    langPath: location.origin,
    // A job that fails rejects, and need not also throw.
    errorHandler() {},
  };
  const worker = await createWorker(languages, OEM.LSTM_ONLY, options, QUIET);
  await worker.setParameters({tessedit_pageseg_mode: PSM.AUTO});
  return worker;
}
