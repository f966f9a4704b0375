import upperFirst from 'lodash-es/upperFirst';
import {TONES} from '../../api/prompts';

export const TONE_CHOICES = Object.keys(TONES).map(value => ({
  value,
  label: upperFirst(value),
}));
