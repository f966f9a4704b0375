import {design} from '../design';
import {each, givenAny, headed, optional, strong, styled} from '../markup';
import {INK} from '../styles';
import {cell, columns, END} from '../tables';

const accent = '5B3A9B';

function actions() {
  const {table, row} = columns(52, 24, 24);
  const headings = ['Action', 'Owner', 'Due'].map(text =>
    cell(styled('TableHeading', text), {fill: accent}),
  );
  const values = ['task', 'owner', 'due'].map(key =>
    cell(styled('TableText', `{{${key}}}`)),
  );
  return table(
    'Ruled',
    row(headings, {isHeader: true}),
    each('actions', row(values)),
  );
}

export default design({
  accent,
  text: {after: 6},
  styles: {
    Label: {size: 10, tracking: 1.5, before: 0},
    Title: {color: INK},
    Subtitle: {size: 12, after: 10},
  },
  body: [
    styled('Label', 'Meeting notes'),
    styled('Title', '{{title}}'),
    styled('Subtitle', '{{occasion}}'),
    optional('Address', 'attendees', strong('Attendees: ')),
    optional('Address', 'author', strong('Notes by: ')),
    optional('Address', 'next', strong('Next meeting: ')),
    headed('Agenda', 'ListNumber', 'agenda'),
    headed('Discussion', null, 'discussion'),
    headed('Decisions', 'ListBullet', 'decisions'),
    givenAny('actions', styled('Heading1', 'Actions'), actions(), END),
  ],
});
