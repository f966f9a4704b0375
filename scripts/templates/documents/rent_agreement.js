import {design} from '../design';
import {
  given,
  givenAny,
  headed,
  items,
  p,
  strong,
  styled,
  unless,
} from '../markup';
import {END, sideBySide} from '../tables';

const accent = '111111';

const party = (key, role) =>
  styled(
    'Party',
    strong(`{{${key}}}`),
    given(`${key}Address`, `, of {{${key}Address}}`),
    ` (the “${role}”)`,
  );

const clause = (title, ...content) =>
  styled('ListNumber', strong(`${title}. `), content);

const CLAUSES = [
  clause(
    'Property',
    'The Landlord lets to the Tenant the premises at ',
    strong('{{property}}'),
    ' (the “Property”)',
    givenAny(
      'fittings',
      ', with the furniture and fittings listed in the Schedule',
    ),
    '.',
  ),
  clause(
    'Term',
    'The tenancy is for ',
    strong('{{term}}'),
    ', from {{start}} to {{end}}. It may be renewed on terms that both parties agree in writing.',
  ),
  clause(
    'Rent',
    'The Tenant shall pay a monthly rent of ',
    strong('{{rent}}'),
    ', on or before the {{dueDay}} day of each month. The Landlord shall give a receipt on request.',
  ),
  given(
    'hasDeposit',
    clause(
      'Security deposit',
      'The Tenant shall pay a deposit of ',
      strong('{{deposit}}'),
      ' before moving in. The Landlord shall return it without interest when the Property is handed back, less any unpaid rent or bills and the cost of damage beyond normal wear and tear.',
    ),
  ),
  clause(
    'Utilities and charges',
    'The {{utilities}} shall pay for the electricity, water and gas used at the Property. The {{maintenance}} shall pay any society or maintenance charges. The Landlord shall pay the property tax.',
  ),
  clause(
    'Repairs',
    'The Tenant shall keep the Property clean and attend to minor day-to-day repairs. The Landlord shall carry out structural and other major repairs promptly. The Tenant shall make no alteration without the Landlord’s written consent.',
  ),
  clause(
    'Use',
    'The Tenant shall use the Property only as a residence, and for nothing that is unlawful or a nuisance to the neighbours.',
  ),
  clause(
    'No subletting',
    'The Tenant shall not sublet, assign or part with possession of the Property or any part of it.',
  ),
  clause(
    'Inspection',
    'The Landlord may enter to inspect or repair the Property at a reasonable hour, after giving at least 24 hours’ notice.',
  ),
  clause(
    'Notice',
    'Either party may end this agreement by giving the other written notice of ',
    strong('{{notice}}'),
    '. When it ends, the Tenant shall hand back the Property vacant and in the condition in which it was received, apart from normal wear and tear.',
  ),
  items('ListNumber', 'clauses'),
];

const signature = (role, key) => [
  styled('Label', role),
  styled('SignatureLine', `{{${key}}}`, unless(key, 'Name and signature')),
];

export default design({
  accent,
  text: {font: 'Times New Roman', after: 6, leading: 1.05},
  margin: 1000,
  styles: {
    Title: {
      size: 20,
      caps: true,
      tracking: 2,
      align: 'center',
      after: 18,
      rules: {bottom: {color: accent, width: 1, gap: 8}},
    },
    Party: {left: 20},
    Heading1: {before: 12},
    Label: {before: 10},
    SignatureLine: {before: 30, keepNext: true},
    ListNumber: {tight: false},
  },
  body: [
    styled('Title', 'Rent agreement'),
    p(
      'This agreement is made',
      given('city', ' at {{city}}'),
      ' on ',
      strong('{{date}}'),
      ' between',
    ),
    party('landlord', 'Landlord'),
    p('and'),
    party('tenant', 'Tenant'),
    styled('Heading1', 'Terms'),
    CLAUSES,
    styled('Heading1', 'Signatures'),
    styled(
      'LeadIn',
      'The parties have read and understood this agreement, and sign it in the presence of two witnesses.',
    ),
    sideBySide(
      [signature('Landlord', 'landlord'), signature('Tenant', 'tenant')],
      [
        signature('Witness 1', 'firstWitness'),
        signature('Witness 2', 'secondWitness'),
      ],
    ),
    END,
    headed('Schedule of furniture and fittings', 'ListBullet', 'fittings'),
  ],
});
