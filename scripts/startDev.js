// Starts the dev server and Expo together, and stops both when either exits.
const { existsSync } = require('node:fs');
const path = require('node:path');
const { concurrently } = require('concurrently');
const { EXPO_ENVIRONMENT, PROJECT_DIRECTORY } = require('./expoCli');

if (!existsSync(path.join(PROJECT_DIRECTORY, 'server/node_modules'))) {
  console.error('The server packages are not installed. Run: npm ci --prefix server');
  process.exit(1);
}

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run dev --silent --prefix server' },
    {
      name: 'expo',
      command: 'expo start dev --dev-client --web',
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: process.env.PORT },
    },
  ],
  // Raw output gives Expo the terminal, which it needs for its QR code and keyboard commands.
  {
    cwd: PROJECT_DIRECTORY,
    raw: true,
    killOthersOn: ['failure', 'success'],
    successCondition: 'first',
  },
);

result.catch(() => {
  process.exitCode = 1;
});
