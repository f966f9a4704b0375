/** The scripts that Scan reads, under the recogniser's names for them. */
export const SCRIPTS = [
  {value: 'Latin', label: 'English'},
  {value: 'Devanagari', label: 'Hindi and English'},
];
