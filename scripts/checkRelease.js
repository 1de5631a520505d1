// Builds the Android and iOS bundles, and fails if either contains a module from dev/.
const { mkdtempSync, readFileSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { parseEnv } = require('node:util');
const { PROJECT_DIRECTORY, runExpo } = require('./expoCli');

const PLATFORMS = ['android', 'ios'];
const APP_MODULE = '/src/App.js';
const NON_RELEASE_MODULE = /^\/(dev|e2e|bench|server)\/|^\/(src|domain)\/.*__tests__/;

const readJson = (...pathSegments) => JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));

function exportBundles(outputDirectory) {
  const exampleSettings = parseEnv(
    readFileSync(path.join(PROJECT_DIRECTORY, '.env.example'), 'utf8'),
  );
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const options = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  runExpo(['export', ...platformOptions, ...options], exampleSettings);
}

function checkBundle(outputDirectory, platform) {
  const { bundle } = readJson(outputDirectory, 'metadata.json').fileMetadata[platform];
  const { sources } = readJson(outputDirectory, `${bundle}.map`);
  if (!sources.includes(APP_MODULE)) {
    throw new Error(`The ${platform} source map does not list ${APP_MODULE}.`);
  }
  const forbiddenModules = sources.filter((source) => NON_RELEASE_MODULE.test(source));
  if (forbiddenModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenModules.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'palmtill-release-'));
try {
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
