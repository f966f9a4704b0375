import memoize from 'lodash-es/memoize';
import {parseXml} from '../xml/parse_xml';
import {insertion, removal, splice} from '../xml/splice';
import {elementXml} from '../xml/write_xml';
import {successorOf} from './schema_order';

// Props are strings of XML: cheap to compare, store and share, and whole by construction.
const OPEN = '<props>';
const CLOSE = '</props>';

const elementsOf = memoize(props => parseXml(OPEN + props + CLOSE).children);

export const byName = (elements = []) =>
  Object.fromEntries(elements.map(element => [element.name, element]));

/** The elements of a props string, by name. */
export const readProps = memoize(props => byName(elementsOf(props)));

function changeProp(parentName, props, name, xml) {
  const elements = elementsOf(props);
  const existing = elements.filter(element => element.name === name);
  const next = existing[0] ?? successorOf(name, elements, parentName);
  return splice(OPEN + props, [
    insertion(next?.start ?? OPEN.length + props.length, xml || ''),
    ...existing.map(({start, end}) => removal(start, end)),
  ]).slice(OPEN.length);
}

/**
 * Sets each named child of a `parentName` element to the XML given for it, or removes
 * it if none is. The other children stay as they were.
 */
export const changeProps = (parentName, props, changes) =>
  Object.entries(changes).reduce(
    (changed, [name, xml]) => changeProp(parentName, changed, name, xml),
    props,
  );

const REVISIONS = /^w:(ins|del|move(From|To)|cell(Ins|Del|Merge)|\w+Change)$/;

const unrevised = elements =>
  elements
    .filter(({name}) => !REVISIONS.test(name))
    .map(element => ({...element, children: unrevised(element.children)}));

/** Props for new content, which must not pass for part of somebody's tracked change. */
export const withoutRevisions = memoize(props =>
  unrevised(elementsOf(props)).map(elementXml).join(''),
);
