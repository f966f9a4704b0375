import {
  buildParagraph,
  buildTable,
  buildText,
  marksFor,
} from '../../src/formats/document/build';
import {documentOf} from '../../src/formats/document/groups';
import {openDocx} from '../../src/formats/docx/open_docx';

const BULLET = {list: {numId: 1, kind: 'bullet'}};

const paragraph = (text, options, format = {}) =>
  buildParagraph(buildText(text, marksFor(format)), options);

const row = (texts, format) => texts.map(text => [paragraph(text, {}, format)]);

/** A blank .docx with a short plan in it. Its slips of spelling are there for Fix to find. */
export async function withPlan(blank) {
  const file = await openDocx(blank);
  return file.save(
    documentOf([
      paragraph('Office move', {style: 'Heading1'}),
      paragraph(
        'We move to the second floor on 12 March 2027. The lease runs for three years at ₹85,000 a month, and we will recieve the keys a week before.',
      ),
      paragraph('To do', {style: 'Heading2'}),
      paragraph('Accounts must pay the deposit by 15 February 2027.', BULLET),
      paragraph('Each team should label its own boxes seperately.', BULLET),
      paragraph('Reception will send the new address to customers.', BULLET),
      paragraph('Costs', {style: 'Heading2'}),
      buildTable([
        row(['Item', 'Amount'], {bold: true}),
        row(['Deposit', '₹2,55,000']),
        row(['Movers', '₹18,500']),
      ]),
      paragraph('Please send any questions before the end of January.'),
    ]),
  );
}
