import {p} from '../markup';

export default {
  accent: '1F3A5F',
  text: {font: 'Calibri', size: 11, after: 8, leading: 1.08},
  margin: 1440,
  body: p(),
};
