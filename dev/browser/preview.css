html,
body {
  height: 100%;
  margin: 0;
  color-scheme: light dark;
  font:
    15px/1.45 system-ui,
    sans-serif;
}

#phone {
  position: relative;
  display: flex;
  height: 100%;
  overflow: clip;
}

#panel {
  display: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A Modal gives the focus to a sheet's backdrop, which would ring the whole screen. */
[aria-hidden='true']:focus-visible {
  outline: none;
}

.toast {
  position: absolute;
  bottom: 88px;
  left: 50%;
  z-index: 10;
  padding: 10px 18px;
  border-radius: 22px;
  background: light-dark(#263332, #dce3e2);
  color: light-dark(#fff, #14201f);
  translate: -50%;
  pointer-events: none;
}

.menu-anchor {
  all: unset;
  display: flex;
  flex-direction: column;
  cursor: pointer;
  pointer-events: auto;
}

.menu-backdrop {
  position: absolute;
  inset: 0;
  z-index: 9;
}

.menu {
  position: absolute;
  right: 8px;
  min-width: 220px;
  max-height: calc(100% - 72px);
  overflow-y: auto;
  border-radius: 14px;
  background: light-dark(#fff, #2a353e);
  box-shadow: 0 8px 32px #0004;
}

.menu [role='group'] + [role='group'] {
  border-top: 1px solid #8884;
}

.menu button {
  display: block;
  width: 100%;
  min-height: 44px;
  padding: 0 18px;
  border: 0;
  background: none;
  font:
    16px Roboto,
    system-ui,
    sans-serif;
  text-align: start;
}

.menu button:hover {
  background: #8882;
}

.menu .destructive {
  color: light-dark(#b42318, #ffa199);
}

@media (width > 500px) {
  body:not(.unframed) {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: light-dark(#e6ecec, #0b1014);

    #phone {
      flex: none;
      width: 390px;
      height: min(844px, 100% - 40px);
      border: 10px solid light-dark(#14201f, #39464f);
      border-radius: 36px;
      anchor-name: --phone;
    }

    /* Modals are put at the end of the page. This keeps them inside the frame. */
    > div:not(:empty) {
      position: fixed;
      inset: anchor(--phone top) anchor(--phone right) anchor(--phone bottom)
        anchor(--phone left);
      margin: 10px;
      border-radius: 26px;
      contain: paint;
    }

    #panel {
      display: block;
      flex: 0 1 300px;
      font-size: 13px;
      max-height: 100%;
      overflow-y: auto;
    }
  }
}

#panel h2 {
  margin: 20px 0 6px;
  font-size: inherit;
}

#panel ul,
#panel p {
  margin: 6px 0;
  padding: 0;
  list-style: none;
}

#panel li {
  margin: 6px 0;
}

#panel button {
  padding: 5px 12px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#fff, #212b33);
  color: light-dark(#0f766e, #5eead4);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
