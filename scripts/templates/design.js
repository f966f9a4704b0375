import {templateStyles} from './styles';

/** A template's design. `styles` adds to the shared ones or changes them, and `text` is the body's look. */
export const design = ({accent, text, styles, ...rest}) => ({
  accent,
  text: {
    font: 'Calibri',
    size: 11,
    language: 'en-IN',
    after: 8,
    leading: 1.1,
    ...text,
  },
  styles: [templateStyles(accent), styles].flat(),
  ...rest,
});
