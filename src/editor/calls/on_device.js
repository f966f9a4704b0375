import {createRpc} from '../../utils/rpc';
import {labelledParagraphs} from '../on_device/labelled_paragraphs';

/** The on-device assistant works in a worker, so the document scrolls while it thinks. */
export function onDeviceCalls(session) {
  let assistant = null;

  return {
    hasAssistant: () => Boolean(assistant),

    startAssistant(script) {
      if (assistant) {
        return;
      }
      const worker = new Worker(
        URL.createObjectURL(new Blob([script], {type: 'text/javascript'})),
      );
      assistant = createRpc(
        {},
        {
          post: message => worker.postMessage(message),
          on: receive =>
            worker.addEventListener('message', ({data}) => receive(data)),
        },
      );
      // Fails the answers that are awaited, and lets the next request start afresh.
      worker.addEventListener('error', () => {
        worker.terminate();
        assistant.$close();
        assistant = null;
      });
    },

    askAssistant: (action, ...args) =>
      assistant.$call(
        action,
        labelledParagraphs(session.view.state.doc, session.file),
        ...args,
      ),
  };
}
