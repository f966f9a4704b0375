/** The colours that text can be given. They are Word's standard ones, and go into the file. */
export const INKS = Object.entries({
  Black: '000000',
  Grey: '666666',
  Maroon: '980000',
  Red: 'FF0000',
  Orange: 'ED7D31',
  Gold: 'BF9000',
  Green: '00B050',
  Teal: '008080',
  Blue: '0070C0',
  Navy: '002060',
  Purple: '7030A0',
  Pink: 'D6336C',
}).map(([label, value]) => ({label, value, color: `#${value}`}));

export const HIGHLIGHTS = [
  {label: 'Yellow', value: 'yellow', color: '#FFFF00'},
  {label: 'Green', value: 'green', color: '#00FF00'},
  {label: 'Turquoise', value: 'cyan', color: '#00FFFF'},
  {label: 'Pink', value: 'magenta', color: '#FF00FF'},
  {label: 'Red', value: 'red', color: '#FF0000'},
  {label: 'Grey', value: 'lightGray', color: '#C0C0C0'},
];
