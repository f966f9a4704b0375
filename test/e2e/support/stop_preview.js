module.exports = async () => {
  globalThis.previewServer?.kill();
};
