const VERBATIM = {autoCapitalize: 'none', autoCorrect: false};

/** An input's props for each `keyboard` that a field may name. */
export const KEYBOARDS = {
  code: {...VERBATIM, autoCapitalize: 'characters'},
  decimal: {inputMode: 'decimal'},
  digits: {inputMode: 'numeric'},
  email: {...VERBATIM, inputMode: 'email'},
  phone: {inputMode: 'tel'},
  plain: VERBATIM,
  url: {...VERBATIM, inputMode: 'url'},
  words: {...VERBATIM, autoCapitalize: 'words'},
};
