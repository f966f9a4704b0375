html {
  --zoom: 1;
  /* At 100%, 11 pt text is 16 px: what a phone's own apps use for reading. */
  --pt: calc(var(--zoom) * 1.45px);
  --gutter: max(16px, 50vw - 380px);
  /* Switches for the colours in formats/layout/colors.js: one of each pair is off. */
  --off: ;
  --light: initial;
  --dark: var(--off);
  --on-paper: initial;
  --on-fill: var(--off);
  --auto: var(--text);

  /* The height of 1,000 characters, each of about 82 square points, in --room points of width. */
  font-size: calc(82000 / var(--room, 246) * var(--pt));
  background: var(--ground);
  color: var(--text);
  overflow-anchor: none;
  touch-action: pan-y;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

html.dark {
  --light: var(--off);
  --dark: initial;

  color-scheme: dark;
}

body {
  margin: 0;
  font-size: 16px;
}

.ProseMirror {
  --size: 10;
  --leading: 1.15;

  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px var(--gutter) 64px;
  transform-origin: 0 0;
  outline: none;
  caret-color: var(--accent);
  font-family: Tinos, serif;
  overflow-wrap: anywhere;
}

.ProseMirror.plain-text {
  --size: 11;
  --leading: 1.5;

  font-family: system-ui, sans-serif;
}

.group {
  display: flow-root;
}

/* With a size of its own, a box need not be laid out again when the page's width changes. */
.far:not(:first-child) {
  width: 1px;
}
