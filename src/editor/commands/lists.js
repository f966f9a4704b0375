import clamp from 'lodash-es/clamp';
import {listProp} from '../../formats/document/build';
import {paragraphsIn} from '../../formats/document/walk';
import {readProps} from '../../formats/docx/props';
import {DEEPEST_LEVEL} from '../../formats/docx/styles/numbering';
import {twipsOf} from '../../formats/docx/units';
import {childValue} from '../../formats/xml/query';
import {tag, valueTag} from '../../formats/xml/write_xml';
import {fileOf} from '../plugins/opened_file';
import {blockBeside, selectedText} from '../transforms/positions';
import {undoStep} from './edit_command';
import {
  changeParagraphs,
  edgeName,
  firstParagraph,
  withProps,
} from './paragraph_format';

const INDENT_STEP = 720;
const DEEPEST_INDENT = 8 * INDENT_STEP;

/**
 * Gives a function from a kind to a `{numId, kind}` for a list that starts afresh: one of
 * the file's own where that is free to use, and otherwise a new one, which has its `kind`.
 */
export function listMaker(state) {
  const file = fileOf(state);
  const {numbering} = file.styles;
  const used = new Set(
    [state.doc, file.doc].flatMap(doc =>
      paragraphsIn(doc).map(({node}) =>
        childValue(
          file.styles.paragraph(node.attrs.props)['w:numPr'],
          'w:numId',
        ),
      ),
    ),
  );
  const isCounting = numId =>
    [...used].some(
      other => numbering.list(other)?.counter === numbering.list(numId).counter,
    );
  return (kind, level = 0) => {
    const own = numbering
      .idsOfKind(kind)
      .find(
        numId =>
          numbering.list(numId).levels[level] &&
          (kind === 'bullet' || !isCounting(numId)),
      );
    const highest = Math.max(
      0,
      ...[...used, ...numbering.nums.keys()].map(numId => Number(numId) || 0),
    );
    const list = own ? {numId: own} : {numId: String(highest + 1), kind};
    used.add(list.numId);
    return list;
  };
}

/** The list of this kind that the selection touches at either end, to carry on with. */
function listBeside(state, kind) {
  const {styles} = fileOf(state);
  const {$from, $to} = selectedText(state);
  for (const {node} of [blockBeside($from, -1), blockBeside($to, 1)]) {
    const item =
      node?.isTextblock &&
      !styles.headingLevel(node.attrs.props) &&
      styles.listItem(node.attrs);
    if (item?.kind === kind) {
      return {
        numId: item.list.numId,
        level: item.depth,
        kind: node.attrs.newList,
      };
    }
  }
}

function intoList(paragraph, list, styles) {
  const listStyle =
    styles.paragraphStyle(paragraph.attrs.props) === styles.bodyStyle &&
    styles.idNamed('list paragraph');
  return withProps(
    paragraph,
    {
      'w:numPr': listProp(list),
      'w:ind': null,
      ...(listStyle && {'w:pStyle': valueTag('w:pStyle', listStyle)}),
    },
    {newList: list.kind ?? null},
  );
}

export function outOfList(paragraph, styles) {
  const isListStyle = styles
    .nameOf(styles.paragraphStyle(paragraph.attrs.props))
    ?.startsWith('list ');
  const bare = withProps(
    paragraph,
    {'w:numPr': null, 'w:ind': null, ...(isListStyle && {'w:pStyle': null})},
    {newList: null},
  );
  // List 0 is how a paragraph leaves a list that its style puts it in.
  return styles.listItem(bare.attrs)
    ? withProps(bare, {'w:numPr': listProp({numId: 0})})
    : bare;
}

export const toggleList = kind =>
  undoStep((tr, state) => {
    const {styles} = fileOf(state);
    if (styles.listItem(firstParagraph(state).attrs)?.kind === kind) {
      return changeParagraphs(tr, paragraph =>
        styles.listItem(paragraph.attrs)
          ? outOfList(paragraph, styles)
          : paragraph,
      );
    }
    const list = listBeside(state, kind) ?? listMaker(state)(kind);
    return changeParagraphs(tr, paragraph => {
      const depth = styles.listItem(paragraph.attrs)?.depth;
      return intoList(
        paragraph,
        list.kind && depth ? {...list, level: depth} : list,
        styles,
      );
    });
  });

/** A list item one level deeper or shallower. From the first level it leaves the list. */
export function shiftItem(paragraph, step, styles) {
  const {list, depth} = styles.listItem(paragraph.attrs);
  const level = Math.min(depth + step, DEEPEST_LEVEL);
  if (level < 0) {
    return outOfList(paragraph, styles);
  }
  return list.levels[level]
    ? withProps(paragraph, {
        'w:numPr': listProp({numId: list.numId, level}),
        'w:ind': null,
      })
    : paragraph;
}

function shiftIndent(paragraph, step, file) {
  const startOf = ({attrs}) => {
    const indents = file.styles.paragraph(attrs.props)['w:ind']?.attrs;
    return Math.round(twipsOf(indents?.['w:start'] ?? indents?.['w:left']));
  };
  const start = clamp(
    startOf(paragraph) + step * INDENT_STEP,
    0,
    DEEPEST_INDENT,
  );
  const isInherited = start === startOf(withProps(paragraph, {'w:ind': null}));
  const attrs = {
    ...readProps(paragraph.attrs.props)['w:ind']?.attrs,
    ...{'w:start': null, 'w:left': null, 'w:leftChars': null},
    [`w:${edgeName(file, 'start')}`]: isInherited ? null : String(start),
  };
  return withProps(paragraph, {
    'w:ind': Object.values(attrs).some(Boolean) && tag('w:ind', attrs),
  });
}

export const indent = step =>
  undoStep((tr, state) => {
    const file = fileOf(state);
    return changeParagraphs(tr, paragraph =>
      file.styles.listItem(paragraph.attrs)
        ? shiftItem(paragraph, step, file.styles)
        : shiftIndent(paragraph, step, file),
    );
  });
