html {
  background: var(--ground);
  color: var(--text);
  overflow-anchor: none;
  -webkit-text-size-adjust: none;
}

body {
  margin: 0;
  font-family: system-ui, sans-serif;
}

.ProseMirror {
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
  outline: none;
  caret-color: var(--accent);
}

.group {
  display: flow-root;
}

.far {
  height: calc(var(--blocks) * 24px + var(--characters) * 0.4px);
}

.probe {
  position: fixed;
}

.chip {
  background: var(--card);
}
