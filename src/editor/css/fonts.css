/* The twins of Calibri, Cambria, Arial, Times New Roman and Courier New. Of a font's
   subsets, the last is tried first. */
@import '@fontsource/carlito/latin-ext.css';
@import '@fontsource/carlito/latin-ext-italic.css';
@import '@fontsource/carlito/latin.css';
@import '@fontsource/carlito/latin-italic.css';
@import '@fontsource/caladea/latin-ext.css';
@import '@fontsource/caladea/latin-ext-italic.css';
@import '@fontsource/caladea/latin.css';
@import '@fontsource/caladea/latin-italic.css';
@import '@fontsource/tinos/latin-ext.css';
@import '@fontsource/tinos/latin-ext-italic.css';
@import '@fontsource/tinos/latin.css';
@import '@fontsource/tinos/latin-italic.css';
@import '@fontsource/cousine/latin-ext.css';
@import '@fontsource/cousine/latin-ext-italic.css';
@import '@fontsource/cousine/latin.css';
@import '@fontsource/cousine/latin-italic.css';
@import '@fontsource/arimo/latin-ext-400.css';
@import '@fontsource/arimo/latin-ext-400-italic.css';
@import '@fontsource/arimo/latin-ext-700.css';
@import '@fontsource/arimo/latin-ext-700-italic.css';
@import '@fontsource/arimo/latin-400.css';
@import '@fontsource/arimo/latin-400-italic.css';
@import '@fontsource/arimo/latin-700.css';
@import '@fontsource/arimo/latin-700-italic.css';
