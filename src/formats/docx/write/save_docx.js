import {parseXml} from '../../xml/parse_xml';
import {splice} from '../../xml/splice';
import {rezip} from '../zip';
import {Additions} from './additions';
import {bodyEdits} from './body_edits';

const checkParses = xml => parseXml(xml, () => true);

/** Most edits are whole elements. Only if one is not must all of a long part be parsed again. */
function checkEdits(edits, result) {
  try {
    checkParses(
      `<all>${edits.map(({xml}) => `<one>${xml}</one>`).join('')}</all>`,
    );
  } catch {
    checkParses(result);
  }
}

/** The bytes of `file` with `doc` as its body. What `doc` left alone is copied, not written. */
export async function saveDocx(file, doc) {
  const additions = new Additions(file);
  const edits = bodyEdits({...file, additions}, doc);
  if (edits.length === 0) {
    return file.bytes;
  }
  const parts = await additions.changedParts();
  [...parts.values()]
    .filter(part => typeof part === 'string')
    .forEach(checkParses);
  const main = splice(file.source, edits);
  checkEdits(edits, main);
  return rezip(file.bytes, parts.set(file.mainPart, main));
}
