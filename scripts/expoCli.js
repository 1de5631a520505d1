const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

// The project uses no Expo service, and the CLI must start without internet access.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

/** Runs the Expo CLI to completion, and throws if it fails. */
function runExpo(cliArguments, environment = {}) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
}

module.exports = { EXPO_ENVIRONMENT, PROJECT_DIRECTORY, runExpo };
