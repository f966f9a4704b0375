import {Schema} from 'prosemirror-model';

const attrs = defaults =>
  Object.fromEntries(
    Object.entries(defaults).map(([name, value]) => [name, {default: value}]),
  );

/*
 * sourceXmlRef  [start, end] in the part as it was first opened; null for new content.
 * props         the XML inside w:pPr, w:rPr, w:tblPr, w:trPr or w:tcPr, known or not.
 * attributes    the XML attributes of the element's own tag.
 * wrapper       where the innermost content control around a block, row or cell starts.
 */
const placed = {sourceXmlRef: null, wrapper: null};

/*
 * A chip is content that shows but cannot be edited, and is saved from its source.
 * shown   what it displays, as the JSON of nodes.
 * detail  a field's instruction, a section's props, or the id of a note or comment.
 * number  a note's place among the notes of its kind, unless it has a mark of its own.
 * frame   a drawing's {width, height, float}, as for a picture.
 */
const chip = {
  kind: 'unknown',
  shown: null,
  detail: null,
  number: null,
  frame: null,
};

const inlineAtom = defaults => ({
  group: 'inline',
  inline: true,
  selectable: false,
  attrs: attrs(defaults),
});

/** The one document model, for every format. How it looks is the editor's business. */
export const schema = new Schema({
  nodes: {
    doc: {content: 'group+'},
    // Groups exist only so that blocks far from the screen need not be drawn.
    group: {content: 'block+'},
    paragraph: {
      group: 'block',
      content: 'inline*',
      whitespace: 'pre',
      attrs: attrs({
        ...placed,
        id: null,
        attributes: '',
        props: '',
        // 'locked' or 'bound', inside a content control that forbids edits.
        lock: null,
        // While it shows a control's placeholder: the run props that typed text gets.
        placeholder: null,
        // 'bullet' or 'decimal', when its w:numId is one that the file lacks so far.
        newList: null,
      }),
    },
    table: {
      group: 'block',
      content: 'row+',
      isolating: true,
      attrs: attrs({...placed, props: '', grid: []}),
    },
    row: {
      content: 'cell+',
      attrs: attrs({...placed, props: '', exceptions: ''}),
    },
    // One for each w:tc, so a vertical merge is a cell followed by its continuations.
    cell: {
      content: 'block+',
      isolating: true,
      attrs: attrs({...placed, props: ''}),
    },
    block_chip: {
      group: 'block',
      selectable: false,
      attrs: attrs({...placed, ...chip}),
    },
    text: {group: 'inline'},
    chip: inlineAtom({sourceXmlRef: null, inRun: false, ...chip}),
    // Invisible, such as one end of a bookmark.
    marker: inlineAtom({sourceXmlRef: null, inRun: false}),
    tab: inlineAtom({xml: '<w:tab/>'}),
    break: inlineAtom({xml: '<w:br/>', kind: 'line'}),
    symbol: inlineAtom({xml: '', character: ''}),
    picture: {
      // Sizes are in points. The image is the package's `part`, or else a new `dataUrl`.
      ...inlineAtom({
        sourceXmlRef: null,
        part: null,
        dataUrl: null,
        width: 0,
        height: 0,
        description: '',
        float: null,
        crop: null,
        // What keeps a picture from being saved just as its source is.
        isResized: false,
        isCopy: false,
      }),
      selectable: true,
    },
  },
  marks: {
    // `tags` holds the source's {open, close, start}. A new link has none.
    link: {
      inclusive: false,
      attrs: attrs({tags: null, href: null, anchor: null}),
    },
    // Any other element around runs, such as a smart tag. These nest.
    enclosure: {inclusive: false, excludes: '', attrs: attrs({tags: null})},
    run: {attrs: attrs({props: '', attributes: ''})},
  },
});

export const {nodes, marks} = schema;

/** The same node with some attributes changed. */
export const withAttrs = (node, changes) =>
  node.type.create({...node.attrs, ...changes}, node.content, node.marks);
