.ProseMirror {
  /* Indents shrink with the screen, as if the page were as narrow as it is. */
  --indent: min(var(--pt), 0.2vw);
  --longest-hang: 14vw;
}

.paragraph,
.run {
  color: var(--ink, var(--auto));
  font-size: min(
    var(--size) * var(--script, 1) * var(--pt),
    14vw * var(--zoom)
  );
}

.paragraph {
  --hang: min(var(--hanging) * var(--pt), var(--longest-hang));

  margin-block: calc(min(var(--before), 48) * var(--pt))
    calc(min(var(--after), 48) * var(--pt));
  margin-inline: clamp(
      0px,
      (var(--start) - var(--hanging)) * var(--indent),
      30%
    )
    clamp(0px, var(--end) * var(--indent), 15%);
  padding-inline-start: var(--hang);
  text-indent: calc(
    min(var(--first) * var(--indent), var(--longest-hang)) - var(--hang)
  );
  line-height: max(1.25, var(--leading) * var(--lines));
  tab-size: 4;
}

.plain-text .paragraph {
  unicode-bidi: plaintext;
}

.paragraph[data-label]::before {
  content: attr(data-label);
  display: inline-block;
  box-sizing: border-box;
  min-width: var(--hang);
  padding-inline-end: 0.35em;
  color: var(--label-ink, inherit);
  font-size: calc(var(--label-size, var(--size)) * var(--pt));
  font-style: var(--label-style, inherit);
  font-weight: var(--label-weight, inherit);
  text-indent: 0;
}

/* ProseMirror's spacer after a marker would count as a letter, and split the word for a keyboard. */
.ProseMirror [hidden] + img.ProseMirror-separator {
  display: none !important;
}

.link {
  cursor: pointer;
}

.break::after {
  content: 'Page break';
  display: block;
  margin: 12px 0;
  padding-top: 4px;
  border-top: 1px dashed var(--quiet);
  color: var(--quiet);
  font:
    12px system-ui,
    sans-serif;
  letter-spacing: 0;
  text-align: center;
  text-indent: 0;
  text-transform: none;
}

.break[data-kind='column']::after {
  content: 'Column break';
}
