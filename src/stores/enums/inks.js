/** The colours that a signature can be written in. */
export const INKS = [
  {label: 'Blue', value: '#1D3FBB'},
  {label: 'Black', value: '#111111'},
];
