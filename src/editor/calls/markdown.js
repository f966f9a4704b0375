import {visibleText} from '../../formats/document/visible_text';

export const markdownCalls = session => ({
  /** The text as it is on screen, in pieces for the preview. */
  async splitMarkdown() {
    const {splitMarkdown} = await import('../../formats/text/split_markdown');
    return splitMarkdown(visibleText(session.view.state.doc));
  },
});
