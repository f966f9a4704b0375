const {chromium} = require('playwright-core');
const which = require('which');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Starts the Chromium that CHROMIUM names or PATH has, with no network but loopback. */
function launchChromium() {
  const executablePath =
    process.env.CHROMIUM ??
    NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM to its path.',
    );
  }
  return chromium.launch({
    executablePath,
    args: [
      // Each new window would otherwise load two pages for its address bar.
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}

module.exports = {launchChromium};
