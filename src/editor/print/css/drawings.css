.picture,
.drawing {
  position: relative;
  display: inline-block;
}

.picture {
  overflow: hidden;
}

.picture img,
.shape,
.shape > *,
.drawing > .absent {
  position: absolute;
  top: 0;
  left: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
}

.shape > .picture {
  width: 100% !important;
}

/* A picture in the text shrinks to fit its column and its page. */
.fitted > .picture {
  max-width: min(100%, (var(--tallest) - 6 * var(--pt)) * var(--aspect));
}

.anchor {
  position: absolute;
  display: flex;
  width: max-content;
  text-indent: 0;
}

.anchor > .fitted > .picture {
  display: block;
  max-width: calc(var(--width) * var(--stretch) * var(--pt));
}

.frame {
  max-width: calc(var(--widest) * var(--pt));
}

.drawing {
  width: calc(var(--width) * min(var(--stretch), 1) * var(--pt));
}

.drawing.unsized {
  width: auto;
}

.drawing.rule {
  width: 100%;
  border-bottom: var(--pt) solid #a0a0a0;
}

.shape > svg {
  min-width: var(--pt);
  min-height: var(--pt);
  overflow: visible;
}

.shape-text {
  --ink: initial;
  --script: 1;
  --size: 10;

  display: flex;
  flex-direction: column;
  /* The text keeps its width in a box that narrower paper has squeezed, or it would spill. */
  left: calc(50% - 50% / min(var(--stretch), 1));
  width: calc(100% / min(var(--stretch), 1));
  font-style: normal;
  font-variant: normal;
  font-weight: normal;
  letter-spacing: 0;
  text-transform: none;
}

.shape-text[data-align='center'] > .story {
  margin-block: auto;
}

.shape-text[data-align='end'] > .story {
  margin-block-start: auto;
}

.shape-text[data-one-line] > .story {
  min-width: 100%;
  width: max-content;
  max-width: calc(var(--widest) * var(--pt));
}

.absent {
  display: flex;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border: calc(0.5 * var(--pt)) solid #bbb;
  color: #666;
  font:
    calc(8 * var(--pt)) Arimo,
    sans-serif;
  text-indent: 0;
}
