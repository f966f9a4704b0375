import {attributesXml, contentXml} from '../../xml/write_xml';
import {Styles} from '../styles/styles';

/** What the readers of one part share. Text boxes need `readBlocks` from within a run. */
export function createContext(
  source,
  relationships,
  readBlocks,
  styles = new Styles(),
) {
  const knownProps = new Map();
  let paragraphCount = 0;
  return {
    source,
    relationships,
    readBlocks,
    styles,
    knownRuns: new Map(),
    noteCounts: {footnote: 0, endnote: 0, comment: 0},
    // The complex fields that are open here, outermost first. They can span paragraphs.
    fields: [],
    // The innermost content control around the blocks being read.
    wrapper: null,
    // The chip that is being gathered for them.
    fieldChip: null,
    // What lies between blocks, rows and cells. It stays in the source, not in the document.
    frame: {wrappers: new Map(), markers: []},
    nextParagraphId: () => `p${++paragraphCount}`,
    /** The props string of an element such as w:rPr. Equal props share one string. */
    propsOf(element) {
      if (!element) {
        return '';
      }
      const key = source.slice(element.contentStart, element.contentEnd);
      let props = knownProps.get(key);
      if (props === undefined) {
        props = contentXml(element);
        knownProps.set(key, props);
      }
      return props;
    },
  };
}

/** The context for what a chip shows, whose fields and controls are its own affair. */
export const sealedContext = context => ({
  ...context,
  fields: [],
  wrapper: null,
  fieldChip: null,
  frame: {wrappers: new Map(), markers: []},
});

export const rangeOf = ({start, end}) => [start, end];

export const asShown = content =>
  content.length > 0 ? content.map(node => node.toJSON()) : null;

/** An element's attributes, with any namespaces that its props element declared. */
export const attributesOf = (element, settings) =>
  attributesXml(
    settings && attributesXml(settings.attrs)
      ? {...element.attrs, ...settings.attrs}
      : element.attrs,
  );
