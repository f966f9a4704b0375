/* It must show over a paragraph's own shading too. */
.ProseMirror .highlighted {
  --glow: rgba(250, 204, 21, 0.3);
  border-radius: 2px;
  background-color: var(--glow) !important;
  box-shadow: 0 0 0 4px var(--glow);
}
