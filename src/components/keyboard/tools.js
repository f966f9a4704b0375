import {showLinkSheet, showing} from '../sheets/showing';

const tool = (label, icon, onPress, stateIn) => ({
  label,
  icon,
  onPress,
  stateIn,
});

const running =
  (command, options) =>
  ({editor}) =>
    editor.run(command, options);

const onWith = key => status => ({isOn: Boolean(status[key])});
const onAt = (key, value) => status => ({isOn: status[key] === value});
const needing = key => status => ({disabled: !status[key]});

const toggle = (label, name) => tool(label, name, running(name), onWith(name));

const heading = level =>
  tool(
    `Heading ${level}`,
    `heading_${level}`,
    running('heading', {level}),
    onAt('heading', level),
  );

const list = (label, icon, kind) =>
  tool(label, icon, running('list', {kind}), onAt('list', kind));

const align = (label, icon, alignment) =>
  tool(
    label,
    icon,
    running('align', {alignment}),
    onAt('alignment', alignment),
  );

const HISTORY = [
  tool('Undo', 'undo', running('undo'), needing('can_undo')),
  tool('Redo', 'redo', running('redo'), needing('can_redo')),
];
const EMPHASIS = [toggle('Bold', 'bold'), toggle('Italic', 'italic')];
const HEADINGS = [1, 2, 3].map(heading);
const LISTS = [
  list('Bulleted list', 'bulleted_list', 'bullet'),
  list('Numbered list', 'numbered_list', 'decimal'),
];
const TABLE = tool(
  'Insert table',
  'table',
  running('insertTable', {rows: 3, columns: 3}),
);

/**
 * The toolbar's groups of tools for each format. A tool's `onPress` takes the root store,
 * and `stateIn(status)` gives those of its button's props that follow the selection.
 */
export const TOOLS = {
  txt: [HISTORY],
  md: [
    HISTORY,
    [...EMPHASIS, tool('Link', 'link', running('link'))],
    HEADINGS,
    LISTS,
    [toggle('Quote', 'quote'), toggle('Code', 'code'), TABLE],
  ],
  docx: [
    HISTORY,
    [
      ...EMPHASIS,
      toggle('Underline', 'underline'),
      tool('Text colour', 'text_color', showing('text-color'), ({color}) => ({
        ink: color,
      })),
    ],
    HEADINGS,
    LISTS,
    [
      TABLE,
      tool('Insert image', 'image', ({pictures}) =>
        pictures.insertFromLibrary(),
      ),
      tool('Link', 'link', showLinkSheet, onWith('link')),
    ],
    [
      tool('Text size', 'text_size', showing('text-size')),
      tool('Highlight', 'highlight', showing('highlight'), onWith('highlight')),
      tool('Clear formatting', 'clear_format', running('clearFormatting')),
    ],
    [
      align('Align left', 'align_left', 'start'),
      align('Align centre', 'align_center', 'center'),
      align('Align right', 'align_right', 'end'),
      align('Justify', 'align_justify', 'justify'),
    ],
    [
      tool('Decrease indent', 'outdent', running('outdent')),
      tool('Increase indent', 'indent', running('indent')),
    ],
    [
      tool('Line break', 'line_break', running('lineBreak')),
      tool('Page break', 'page_break', running('pageBreak')),
    ],
  ],
};
