import {isKept} from '../../formats/document/chips';
import {withAttrs} from '../../formats/document/schema';
import {changeProps, readProps} from '../../formats/docx/props';
import {isSymbolFont} from '../../formats/docx/symbol_fonts';
import {alignmentOf} from '../../formats/layout/paragraph_style';
import {STRICT} from '../../formats/xml/namespaces';
import {valueTag} from '../../formats/xml/write_xml';
import {fileOf} from '../plugins/opened_file';
import {mapParagraphs} from '../transforms/map_range';
import {selectedText} from '../transforms/positions';
import {undoStep} from './edit_command';
import {changeRunProps} from './run_format';

export const firstParagraph = state => selectedText(state).$from.parent;

/** A paragraph with some of its props changed, as `changeProps` takes them. */
export const withProps = (paragraph, changes, attrs) =>
  withAttrs(paragraph, {
    props: changeProps('w:pPr', paragraph.attrs.props, changes),
    ...attrs,
  });

/** Changes each selected paragraph, but not one that the selection only reaches the start of. */
export function changeParagraphs(tr, change) {
  const {from, to, $to} = selectedText(tr);
  return mapParagraphs(
    tr,
    {from, to: from < to && $to.parentOffset === 0 ? to - 1 : to},
    change,
  );
}

/** The name of an edge. A Strict file says start and end where others say left and right. */
export const edgeName = (file, edge) =>
  file.namespaces === STRICT ? edge : {start: 'left', end: 'right'}[edge];

/** Makes the selection a heading in the file's own style, or body text if it is that heading. */
export const toggleHeading = level =>
  undoStep((tr, state) => {
    const {styles} = fileOf(state);
    const isOn =
      styles.headingLevel(firstParagraph(state).attrs.props) === level;
    const id = styles.idNamed(`heading ${level}`) ?? `Heading${level}`;
    const changes = {
      'w:pStyle': !isOn && valueTag('w:pStyle', id),
      'w:outlineLvl': null,
      'w:numPr': null,
    };
    return changeParagraphs(tr, paragraph =>
      withProps(paragraph, changes, {newList: null}),
    );
  });

export const align = alignment =>
  undoStep((tr, state) => {
    const file = fileOf(state);
    const value =
      {center: 'center', justify: 'both'}[alignment] ??
      edgeName(file, alignment);
    return changeParagraphs(tr, paragraph => {
      const bare = withProps(paragraph, {'w:jc': null});
      const isInherited =
        alignmentOf(file.styles.paragraph(bare.attrs.props)) === alignment;
      return isInherited
        ? bare
        : withProps(paragraph, {'w:jc': valueTag('w:jc', value)});
    });
  });

// These say what text is, not how it looks.
const NOT_FORMATTING =
  /^w:(lang|rtl|cs|noProof|vanish|webHidden|pStyle|numPr|bidi|rPr|\w+Change)$/;

// In any other font, a Wingdings tick would be a letter.
const isFormatting = ({name, attrs}) =>
  !NOT_FORMATTING.test(name) && !isSymbolFont(attrs['w:ascii']);

const removingFormats = props =>
  Object.fromEntries(
    Object.values(readProps(props))
      .filter(isFormatting)
      .map(({name}) => [name, null]),
  );

/** Takes direct formatting from the selected text, and from paragraphs that are selected whole. */
export const clearFormatting = undoStep(tr => {
  mapParagraphs(tr, tr.selection, (paragraph, from, to) => {
    const outside = paragraph.content
      .cut(0, from)
      .append(paragraph.content.cut(to));
    return outside.content.every(isKept)
      ? withProps(paragraph, removingFormats(paragraph.attrs.props))
      : paragraph;
  });
  return changeRunProps(tr, props =>
    changeProps('w:rPr', props, removingFormats(props)),
  );
});
