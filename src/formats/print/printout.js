import {visibleText} from '../document/visible_text';
import {FileError} from '../file_error';
import {markdownPrintout} from './markdown_printout';
import {wordPrintout} from './word_printout';

// These parts are first read here, so a file can open well and still not print.
function blameSideParts(cause) {
  const message =
    'This file’s headers, footers or notes are damaged. Ask the sender for a new copy.';
  throw new FileError('damaged', {message, cause});
}

/**
 * All that a document prints, as HTML that is yet to be cut into pages.
 *
 * sections      Each has a `setup`, and `blocks`, an iterator of one element's HTML at a time.
 *               It may have `borders`, a `header` and a `footer`, each as `{first, even, odd}`.
 * footnote(id)  The HTML of a footnote.
 * progress()    The share of the blocks that have been taken.
 * pageStyle     Declarations for every page.
 *
 * A long block comes in pieces, so that no page has to lay out much more than it holds.
 * A piece marked `data-continues` belongs at the end of the element before it.
 */
export const printoutOf = async (file, doc, pageSize) =>
  file.format === 'md'
    ? markdownPrintout(visibleText(doc), pageSize)
    : wordPrintout(file, doc, pageSize).catch(blameSideParts);
