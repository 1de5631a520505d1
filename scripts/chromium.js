const { existsSync } = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath() {
  return process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((executablePath) => existsSync(executablePath));
}

/** Selects CHROMIUM_PATH, else a Chromium on PATH, else the one that Playwright downloaded. */
function getLaunchOptions() {
  return { executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath() };
}

module.exports = { getLaunchOptions };
