import {types} from 'mobx-state-tree';
import {persist, stored} from '../../src/stores/persist';
import {store} from '../../src/stores/store';
import {memoryDevice} from '../support/memory_device';

const Shelf = store('Shelf', {
  label: '',
  books: types.array(types.model({title: types.string})),
}).actions(self => ({add: title => self.books.push({title})}));

const record = (data, version = 1) => JSON.stringify({version, data});

async function load(text, {device = memoryDevice(), migrations} = {}) {
  const {records} = device.disk;
  if (text) {
    records.set('Book', text);
  }
  const shelf = Shelf.create({}, {device});
  await persist(shelf, 'Book', migrations);
  const setAside = () =>
    [...records].flatMap(([key, value]) =>
      /unreadable/.test(key) ? value : [],
    );
  return {shelf, device, records, setAside};
}

const titlesOn = shelf => shelf.books.map(book => book.title);

test('a record is stored with its version, and loads at the next start', async () => {
  const {shelf, device, records} = await load();
  shelf.add('Emma');
  await stored(shelf);
  expect(JSON.parse(records.get('Book')).version).toBe(1);
  expect(titlesOn((await load(null, {device})).shelf)).toEqual(['Emma']);
});

test('an older record passes through the migrations since its version', async () => {
  const migrations = [
    () => ({titles: ['not run']}),
    ({titles}) => ({books: titles.map(title => ({title}))}),
  ];
  const {shelf} = await load(record({titles: ['Emma']}, 2), {migrations});
  expect(titlesOn(shelf)).toEqual(['Emma']);
});

test.each([
  ['is not JSON', '{"version":1,"da'],
  ['has no version', '[]'],
  ['comes from a later release', record({books: []}, 2)],
  ['has the wrong shape', record({books: 7})],
])('a record that %s is set aside, once', async (_, text) => {
  const {shelf, device, setAside} = await load(text);
  expect(titlesOn(shelf)).toEqual([]);
  await load(null, {device});
  expect(setAside()).toEqual([text]);
});

test('one bad item does not cost the rest of its record', async () => {
  const text = record({label: 'Novels', books: [{title: 1}, {title: 'Emma'}]});
  const {shelf, setAside} = await load(text);
  expect([shelf.label, ...titlesOn(shelf)]).toEqual(['Novels', 'Emma']);
  expect(setAside()).toEqual([text]);
});

test('a record that storage will not hand over is not overwritten', async () => {
  const device = memoryDevice();
  device.faults.fail('storage.getItem');
  const {shelf, records} = await load('too large to read', {device});
  shelf.add('Emma');
  await stored(shelf);
  expect(records.get('Book')).toBe('too large to read');
  expect(records.get('Book.spare')).toContain('Emma');
});
