import {fix} from '../../../src/editor/on_device/fix';
import {LEASE, paragraphs} from './paragraphs';

const corrected = text =>
  fix(paragraphs(text)).suggestions.reduceRight(
    (result, {original, replacement}) => result.replace(original, replacement),
    text,
  );

test('a suggestion names its paragraph, the word, its correction and why', () => {
  expect(fix(paragraphs('Hello.', 'You will recieve it.'))).toEqual({
    suggestions: [
      {
        paragraphId: 'p1',
        original: 'recieve',
        replacement: 'receive',
        reason: 'Spelling',
      },
    ],
  });
});

test.each([
  ['recieve', 'receive'],
  ['Teh goverment is definately late.', 'The government is definitely late.'],
  ['Accomodation ends tommorow.', 'Accommodation ends tomorrow.'],
  ['It is wierd that it occured.', 'It is weird that it occurred.'],
  ['Send teh mesage evry day.', 'Send the message every day.'],
  ['Plese reply.', 'Please reply.'],
  ['Work Experiance', 'Work Experience'],
  ['We meet in Febuary.', 'We meet in February.'],
  ['The the cat sat on on it.', 'The cat sat on it.'],
  ['A apple, an used car, a hour.', 'An apple, a used car, an hour.'],
  ['He have one, but they is out.', 'He has one, but they are out.'],
  ['Now i think we dont know.', 'Now I think we don’t know.'],
  ['We could of had more then ten.', 'We could have had more than ten.'],
  ['Their is alot, and its a pity.', 'There is a lot, and it’s a pity.'],
  ['Buy pens , ink and tea,please.', 'Buy pens, ink and tea, please.'],
])('“%s” becomes “%s”', (wrong, right) => {
  expect(corrected(wrong)).toBe(right);
});

test.each([
  ['British spelling', 'We organise the colour of the centre’s programme.'],
  ['American spelling', 'We organize the color of the center’s program.'],
  ['Indian English', 'Prepone the challan for two lakhs and send a biodata.'],
  ['a name like a word', 'Surender Kumar asked Mr. Millner about Surender.'],
  ['names', 'Hari met Raminder, Sumit and Anil Deshpande at Infosys.'],
  ['codes', 'Set recieve_all, getAdress and GSTIN 27AAPFU0939F1ZV in teh.txt.'],
  ['web addresses', 'Write to teh@exmaple.com or see example.com/recieve.'],
  [
    'a postal address',
    'Flat 4, Shanti Kunj, 2nd Cross, Malleswaram, Bengaluru',
  ],
  ['French', 'Veuillez envoyer votre adresse avec le paiement de la facture.'],
  ['Spanish', 'El contrato es importante para la persona responsable.'],
  ['Hindi', 'किराया पाँच हज़ार है। Aap kal daftar aana, bahut kaam hai.'],
  ['sound grammar', 'Does he have what she had had, an MBA or option a or b?'],
])('Fix leaves %s alone', (_, text) => {
  expect(corrected(text)).toBe(text);
  expect(fix([...LEASE, ...paragraphs(text)]).suggestions).toEqual([]);
});

test('a mistake that is made twice is listed twice', () => {
  const {suggestions} = fix(paragraphs('We recieve it, and you recieve it.'));
  expect(suggestions).toMatchObject(Array(2).fill({original: 'recieve'}));
});

test('a suggestion quotes enough to tell its place from an earlier one', () => {
  const {suggestions} = fix(paragraphs('Statehood is teh aim of teh people.'));
  expect(suggestions.map(({original}) => original)).toEqual([
    'is teh',
    'of teh',
  ]);
});
