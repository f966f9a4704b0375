import {SaxesParser} from 'saxes';
import {FileError} from '../file_error';
import {MAX_DEPTH} from '../limits';
import {USUAL_PREFIXES} from './namespaces';

/** Adds an element's declarations to the prefixes that need renaming, if any do. */
function renamesWithin(outer, attributes) {
  const renames = new Map(outer);
  for (const [name, uri] of Object.entries(attributes)) {
    const [keyword, prefix = ''] = name.split(':');
    if (keyword === 'xmlns') {
      const usual = USUAL_PREFIXES.get(uri) ?? prefix;
      if (usual === prefix) {
        renames.delete(prefix);
      } else {
        renames.set(prefix, usual);
      }
    }
  }
  return renames.size > 0 ? renames : null;
}

function rename(name, renames) {
  const colon = name.indexOf(':');
  const usual = renames.get(colon < 0 ? '' : name.slice(0, colon));
  return usual ? `${usual}:${name.slice(colon + 1)}` : name;
}

const renameAttributes = (attributes, renames) =>
  Object.fromEntries(
    Object.entries(attributes).map(([name, value]) => [
      name.includes(':') ? rename(name, renames) : name,
      value,
    ]),
  );

/**
 * Parses XML into `{name, attrs, children, text}` elements that know their offsets.
 * Names carry their namespace's usual prefix, so `w:p` matches by namespace.
 * `take(element, parent)` sees each finished element; one that it takes is left
 * out of the tree, so that a long document is never held whole.
 */
export function parseXml(source, take) {
  const parser = new SaxesParser();
  const ancestors = [];
  let current = {children: [], text: '', renames: null};
  let declaresNamespace = false;

  parser.on('doctype', () => {
    throw new FileError('doctype');
  });
  parser.on('attribute', ({name}) => {
    declaresNamespace ||= name.startsWith('xmlns');
  });
  parser.on('opentag', ({name, attributes}) => {
    const renames = declaresNamespace
      ? renamesWithin(current.renames, attributes)
      : current.renames;
    const {position} = parser;
    declaresNamespace = false;
    if (ancestors.push(current) > MAX_DEPTH) {
      throw new FileError('too-deep');
    }
    current = {
      name: renames ? rename(name, renames) : name,
      attrs: renames ? renameAttributes(attributes, renames) : attributes,
      children: [],
      text: '',
      start: source.lastIndexOf('<', position - 1),
      contentStart: position,
      contentEnd: position,
      end: position,
      renames,
    };
  });
  parser.on('closetag', ({isSelfClosing}) => {
    const element = current;
    if (!isSelfClosing) {
      element.end = parser.position;
      element.contentEnd = source.lastIndexOf('<', element.end - 1);
    }
    current = ancestors.pop();
    if (!take?.(element, current)) {
      current.children.push(element);
    }
  });
  const addText = text => {
    current.text += text;
  };
  parser.on('text', addText);
  parser.on('cdata', addText);

  parser.write(source).close();
  return current.children[0];
}
