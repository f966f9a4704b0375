import {splice} from '../../xml/splice';
import {rezip} from '../zip';
import {Additions} from './additions';
import {bodyEdits} from './body_edits';

/** The bytes of `file` with `doc` as its body. What `doc` left alone is copied, not written. */
export async function saveDocx(file, doc) {
  const additions = new Additions(file);
  const edits = bodyEdits({...file, additions}, doc);
  if (edits.length === 0) {
    return file.bytes;
  }
  const parts = await additions.changedParts();
  parts.set(file.mainPart, splice(file.source, edits));
  return rezip(file.bytes, parts);
}
