const js = require('@eslint/js');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const DEV_CODE = { regex: '(^|/)dev/', message: 'Production code must not import from dev/.' };
const REACT = {
  regex: '^(react|react-native|expo)($|[-/])',
  message: 'This code also runs in Node. Receive device features through `services`.',
};

function forbidLayers(...layers) {
  return {
    regex: `^\\.\\.?/(.*/)?(${layers.join('|')})(/|\\.js$)`,
    message: 'Imports point one way. See "Import direction" in docs/development.md.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }] },
  };
}

const VIEW_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context'];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '**/*.d.ts',
    'android/',
    'ios/',
    'coverage/',
    'playwright-report/',
    'test-results/',
  ]),
  js.configs.recommended,
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'max-lines': ['error', 300],
    },
  },
  { files: ['src/i18n/*/**'], rules: { 'max-lines': 'off' } },
  { files: ['index.js', '{src,domain,server/src}/**'], rules: { 'no-console': 'error' } },
  {
    files: [
      '**/*.config.js',
      '{bench,dev,e2e,plugins,scripts,server,simulation}/**',
      '**/__tests__/**',
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/__tests__/**', 'dev/testing/**'], languageOptions: { globals: globals.jest } },

  restrictImports(['index.js', 'src/**', 'server/src/**']),
  restrictImports(['src/components/**'], forbidLayers('screens', 'services', 'state')),
  restrictImports(['src/hooks/**'], forbidLayers('screens')),
  restrictImports(['src/state/**'], forbidLayers(...VIEW_LAYERS)),
  restrictImports(['src/services/**'], forbidLayers(...VIEW_LAYERS, 'state')),
  restrictImports(
    ['src/services/{api,offline,printing}/**'],
    forbidLayers(...VIEW_LAYERS, 'state', 'device'),
    REACT,
  ),
  restrictImports(['domain/**'], REACT, {
    regex: '^(node:|\\.\\./)',
    message: 'The domain package does no I/O and imports neither the app nor the server.',
  }),
  restrictImports(['server/src/features/**/*{s,S}ervice.js'], forbidLayers('routes')),
  restrictImports(
    ['server/src/features/**/*{q,Q}ueries.js'],
    forbidLayers('routes', '\\w*service'),
  ),
]);
