import {openDocx} from '../../formats/docx/open_docx';
import {locateCitations} from '../assistant/citations';
import {readParagraphs} from '../assistant/read_paragraphs';
import {applySuggestions, previewSuggestions} from '../assistant/suggestions';
import {showParagraph} from '../plugins/spotlight';

export const assistantCalls = session => ({
  readParagraphs: options => readParagraphs(session.view.state, options),
  locateCitations: list => locateCitations(session.view.state, list),
  previewSuggestions: list => previewSuggestions(session.view.state, list),
  applySuggestions: list => applySuggestions(session.view, list),
  showParagraph: id => showParagraph(session.view, id),

  /** Takes a transfer of a blank .docx, and gives one of it with a draft in it. */
  async fillWithMarkdown(transfer, markdown) {
    const {documentFromMarkdown} =
      await import('../../formats/markdown/from_markdown');
    const file = await openDocx(session.transfers.take(transfer));
    return session.transfers.hold(
      await file.save(documentFromMarkdown(markdown)),
    );
  },
});
