import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Playwright's launch options for the system's Chromium, with its background traffic off. */
export function getLaunchOptions() {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--enable-unsafe-swiftshader',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
