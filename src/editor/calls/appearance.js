export const appearanceCalls = () => ({
  setTheme({dark, colors}) {
    const root = document.documentElement;
    root.classList.toggle('dark', dark);
    for (const [name, color] of Object.entries(colors)) {
      root.style.setProperty(`--${name}`, color);
    }
  },
});
