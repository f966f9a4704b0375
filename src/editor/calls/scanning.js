import {documentOf} from '../../formats/document/groups';
import {scannedBlocks} from '../../formats/document/scanned_blocks';
import {openDocx} from '../../formats/docx/open_docx';

export const scanningCalls = ({transfers}) => ({
  /** Gives a transfer of the blank file with `paragraphs` as its body. */
  async fillWithScan(blank, paragraphs) {
    const file = await openDocx(transfers.take(blank));
    return transfers.hold(
      await file.save(documentOf(scannedBlocks(paragraphs))),
    );
  },
});
