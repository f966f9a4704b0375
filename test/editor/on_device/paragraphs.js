/** A document as the assistant is given it. The ids are p0, p1 and so on. */
export const paragraphs = (...texts) =>
  texts.map((text, index) => ({id: `p${index}`, text, label: ''}));

export const LEASE = paragraphs(
  'Rent agreement',
  'This agreement lets the flat at 12 Lake Road to the tenant for eleven months.',
  'The landlord is Mrs. Asha Rao. She lives next door.',
  'The tenancy commences on 1 April 2025.',
  'The monthly rent is Rs. 25,000. Rent does not cover electricity.',
  'The tenant shall pay the rent by the 5th of every month.',
  'Deposit',
  'A sum of ₹1,50,000 is held without interest.',
  'Leaving',
  'Either party may terminate with two months’ notice. Notice is given in writing.',
  'Pets are not allowed in the flat.',
);
