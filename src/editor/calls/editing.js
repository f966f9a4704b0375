import {paragraphsIn} from '../../formats/document/walk';
import {attributesXml} from '../../formats/xml/write_xml';
import {commandsFor} from '../commands';
import {linkDraft} from '../commands/links';
import {preparePhoto} from '../prepare_photo';
import {reveal} from '../view/reveal';

const POINTS_PER_PIXEL = 0.75;

// These make sense with the keyboard down, and should not bring it up.
const WITHOUT_FOCUS = /^(undo|redo|\w+Picture|insertParagraphs)$/;

export function editingCalls(session) {
  function runCommand(name, options) {
    const {view, file} = session;
    if (!WITHOUT_FOCUS.test(name)) {
      view.focus();
    }
    return commandsFor(file)[name](options)(view.state, view.dispatch, view);
  }

  return {
    runCommand,
    focus: () => session.view.focus(),
    blur: () => session.view?.dom.blur(),
    linkDraft: () => linkDraft(session.view.state),

    async insertPhoto(photo) {
      const {dataUrl, width, height} = await preparePhoto(photo);
      runCommand('insertPicture', {
        dataUrl,
        width: width * POINTS_PER_PIXEL,
        height: height * POINTS_PER_PIXEL,
      });
    },

    showBookmark(name) {
      const {view, file} = session;
      const at = file.source.indexOf(`:${attributesXml({name}).trim()}`);
      const target = paragraphsIn(view.state.doc).find(
        ({node}) => node.attrs.sourceXmlRef?.[1] > at,
      );
      reveal(view, (target?.pos ?? 0) + 1, 24);
    },
  };
}
