import {memoryDevice} from '../support/memory_device';
import {answer, settle, startStore} from '../support/store';

const SALE = {description: 'Chair', quantity: '2', rate: '100'};
const PHOTO = 'data:image/png;base64,UEhPVE8=';

async function openForm({templates}, id) {
  await templates.openForm(id);
  return templates.draftOf(id);
}

async function startForm(id, options) {
  const app = await startStore(options);
  return {...app, draft: await openForm(app.root, id)};
}

async function startInvoice(options) {
  const app = await startForm('gst_invoice', options);
  app.draft.enter({
    seller: 'Shop',
    upi: 'shop@bank',
    buyer: 'A/B Traders',
    buyerAddress: 'Goa',
  });
  app.draft.entries[0].enter(SALE);
  return app;
}

async function restart({disk}, id) {
  await settle();
  return startForm(id, {device: memoryDevice({disk})});
}

const fieldOf = ({fields}, key) => fields.find(field => field.key === key);
const inputOf = (answers, key) => answers.inputFor(fieldOf(answers, key));

test('a missing field stops Create, and only then shows its error', async () => {
  const {root, draft} = await startForm('resume');
  expect(inputOf(draft, 'name').error).toBeUndefined();
  expect(await root.templates.create(draft)).toBe(false);
  expect(inputOf(draft, 'name').error).toBe('Full name is required.');
  expect(root.editor.document).toBeNull();
});

test('a blank entry is left out, but one that is begun must be finished', async () => {
  const {draft} = await startForm('resume');
  draft.enter({name: 'Me'});
  expect(draft.first_wrong_input).toBeUndefined();
  draft.entries[0].enter({employer: 'Shop'});
  expect(draft.first_wrong_input.field.key).toBe('role');
});

test('a last day before the first is an error', async () => {
  const {draft} = await startForm('leave_application');
  draft.enter({from: '2/3/2027', to: '3/2/2027'});
  expect(inputOf(draft, 'from').hint).toBe('Tuesday, 2 March 2027');
  expect(inputOf(draft, 'to').error).toMatch(/before the first day/);
});

test('a draft and its photo survive a restart, and no record holds the photo', async () => {
  const {root, device, draft} = await startForm('biodata');
  draft.enter({name: 'Me'});
  device.user.photos.push(PHOTO);
  await root.formPhoto.pick();
  const later = await restart(device, 'biodata');
  expect(inputOf(later.draft, 'name').text).toBe('Me');
  expect(later.root.formPhoto.data_url).toBe(PHOTO);
  expect(await device.storage.getItem('TemplateDraft')).not.toContain('base64');
});

test('Clear form asks, and then deletes the texts and the photo', async () => {
  const {root, device, draft} = await startForm('biodata');
  draft.enter({name: 'Me'});
  device.user.photos.push(PHOTO);
  await root.formPhoto.pick();
  await Promise.all([root.templates.clearForm(draft), answer(root, 'Clear')]);
  expect(inputOf(draft, 'name').text).toBe('');
  expect(await device.files.list(root.formPhoto.folder)).toEqual([]);
});

describe('an invoice', () => {
  test('opens unsaved, named from its number and buyer', async () => {
    const {root, draft} = await startInvoice();
    draft.enter({number: '7/2026-27'});
    expect(await root.templates.create(draft)).toBe(true);
    expect(root.editor.is_dirty).toBe(true);
    expect(root.editor.document.name).toBe(
      'Invoice 7-2026-27 - A-B Traders.docx',
    );
  });

  test('leaves the seller, the buyer and the next number for the one after', async () => {
    const first = await startInvoice();
    await first.root.templates.create(first.draft);
    const {draft} = await restart(first.device, 'gst_invoice');
    expect(draft.values).toMatchObject({
      seller: 'Shop',
      upi: 'shop@bank',
      number: 'INV-002',
      buyer: undefined,
    });
    expect(draft.entries[0].is_blank).toBe(true);
    draft.enter(inputOf(draft, 'buyer').suggestions[0].texts);
    expect(draft.values).toMatchObject({
      buyer: 'A/B Traders',
      buyerAddress: ['Goa'],
    });
  });

  test('uses no number up if it could not be made', async () => {
    const fillTemplate = () => Promise.reject(new Error('No room'));
    const {root, draft} = await startInvoice({calls: {fillTemplate}});
    expect(await root.templates.create(draft)).toBe(false);
    await openForm(root, 'gst_invoice');
    expect(draft.values).toMatchObject({
      number: 'INV-001',
      buyer: 'A/B Traders',
    });
  });

  test('is made once by a double tap', async () => {
    const {root, draft} = await startInvoice();
    await Promise.all([
      root.templates.create(draft),
      root.templates.create(draft),
    ]);
    expect([...root.invoices.numbers]).toEqual(['INV-001']);
  });

  test('gives a new line the percentage of the line before', async () => {
    const {draft} = await startInvoice();
    draft.entries[0].enter({gst: 'Other', otherGst: '3%'});
    draft.addEntry(fieldOf(draft, 'lines'));
    draft.entries[1].enter(SALE);
    expect(draft.figures.total.amount).toBe('₹412.00');
  });

  test('asks before it removes a line, and always needs one', async () => {
    const {root, draft} = await startInvoice();
    await Promise.all([
      root.templates.removeEntry(draft.entries[0], 'line 1'),
      answer(root, 'Remove'),
    ]);
    expect(draft.first_wrong_input.field.key).toBe('description');
  });

  test('needs the seller’s state before it can tax a supply elsewhere', async () => {
    const {draft} = await startInvoice();
    draft.enter({placeOfSupply: 'Goa'});
    expect(draft.first_wrong_input.field.key).toBe('sellerState');
    draft.enter({sellerGstin: '22AAAAA0000A1ZC'});
    expect(draft.first_wrong_input).toBeUndefined();
    expect(draft.figures.steps[1]).toEqual({
      label: 'IGST 18%',
      amount: '₹36.00',
    });
  });
});
