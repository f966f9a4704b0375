import blankUrl from '../../assets/templates/blank.docx?url';

const NOTES = `# Trip notes

Leave on **Friday** at 7 am.

- [x] Book the train
- [ ] Pack a charger
`;

const LIST = 'Rice\nLentils\nTwo notebooks\n';

async function plan() {
  const [{withPlan}, blank] = await Promise.all([
    import('./sample_plan'),
    fetch(blankUrl),
  ]);
  return withPlan(new Uint8Array(await blank.arrayBuffer()));
}

/** Files to share in: how to make each one's content, by name. */
export const SAMPLES = {
  'Office move.docx': plan,
  'Trip notes.md': () => NOTES,
  'Shopping list.txt': () => LIST,
  'Attachment with no extension': plan,
  'Damaged.docx': async () => (await plan()).slice(0, 900),
};
