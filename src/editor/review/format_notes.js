import {runPropsOf} from '../../formats/document/runs';
import {marks} from '../../formats/document/schema';
import {readProps} from '../../formats/docx/props';
import {alignmentOf} from '../../formats/layout/paragraph_style';

const toggled = name => isOn => (isOn ? name : `${name} removed`);

const RUN_NOTES = {
  bold: toggled('Bold'),
  italic: toggled('Italic'),
  underline: toggled('Underline'),
  highlight: toggled('Highlight'),
  link: toggled('Link'),
  color: toggled('Colour'),
  size: (now, before) => `Size ${before} to ${now} pt`,
  width: () => 'Resized',
};

const ALIGNMENTS = {
  start: 'Aligned left',
  center: 'Centred',
  end: 'Aligned right',
  justify: 'Justified',
};

const PARAGRAPH_NOTES = {
  heading: level => (level ? `Heading ${level}` : 'Body text'),
  list: kind =>
    ({bullet: 'Bulleted list', decimal: 'Numbered list'})[kind] ??
    'List removed',
  alignment: alignment => ALIGNMENTS[alignment],
  indent: () => 'Indent changed',
};

function notesFor(describers, [before, after], isDifferent) {
  const notes = Object.keys(describers)
    .filter(name => before[name] !== after[name])
    .map(name => describers[name](after[name], before[name]));
  return notes.length === 0 && isDifferent ? ['Formatting changed'] : notes;
}

/** In words, how the look of an inline node differs from that of the one that it was. */
export function runNotes(before, after, paragraph, styles) {
  const looks = [before, after].map(node => ({
    ...styles.runFormat(paragraph.attrs.props, runPropsOf(node.marks)),
    link: Object.values(marks.link.isInSet(node.marks)?.attrs ?? {}).join(),
    width: node.attrs.width,
  }));
  return notesFor(
    RUN_NOTES,
    looks,
    runPropsOf(before.marks) !== runPropsOf(after.marks),
  );
}

export function paragraphNotes(before, after, styles) {
  const looks = [before, after].map(({attrs}) => ({
    heading: styles.headingLevel(attrs.props),
    list: styles.listItem(attrs)?.kind,
    alignment: alignmentOf(styles.paragraph(attrs.props)),
    indent: JSON.stringify([
      styles.listItem(attrs)?.depth ?? 0,
      readProps(attrs.props)['w:ind']?.attrs,
    ]),
  }));
  return notesFor(
    PARAGRAPH_NOTES,
    looks,
    before.attrs.props !== after.attrs.props,
  );
}
