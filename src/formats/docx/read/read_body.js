import {documentOf} from '../../document/groups';
import {FileError} from '../../file_error';
import {STRICT, TRANSITIONAL} from '../../xml/namespaces';
import {parseXml} from '../../xml/parse_xml';
import {child} from '../../xml/query';
import {createContext} from './context';
import {readBlocks, withPlaceToType} from './read_blocks';

/** Reads the main part into a document, and notes what saving needs to know of it. */
export function readBody(source, relationships, styles) {
  const context = createContext(source, relationships, readBlocks, styles);
  const blocks = [];
  const root = parseXml(source, (element, parent) => {
    const isBlock = parent.name === 'w:body' && element.name !== 'w:sectPr';
    if (isBlock) {
      readBlocks([element], context, blocks);
    }
    return isBlock;
  });
  const body = child(root, 'w:body');
  if (!body) {
    throw new FileError(
      root.name === 'w:document' ? 'damaged' : 'other-format',
    );
  }
  const isStrict = Object.values(root.attrs).includes(STRICT.w);
  return {
    doc: documentOf(withPlaceToType(blocks, context)),
    frame: context.frame,
    namespaces: isStrict ? STRICT : TRANSITIONAL,
    root,
    // Its blocks were taken, so its only child is the last section's w:sectPr.
    body,
  };
}
