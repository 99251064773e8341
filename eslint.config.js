import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Each row imports only from left to right.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['api', 'device'],
  ['theme', 'config', 'utils'],
];
const SERVER_LAYERS = [
  ['demo'],
  ['routes', 'jobs'],
  ['controllers', 'middleware', 'openapi'],
  ['services'],
  ['models'],
  ['lib'],
];

const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: layer.map((name) => `${root}/${name}`),
    from: layers.slice(0, index + 1).flatMap((above) => above.map((name) => `${root}/${name}`)),
  }));

const zones = [
  ...oneWay('mobile/src', APP_LAYERS),
  ...oneWay('server', SERVER_LAYERS),
  { target: 'server/*.js', from: 'server/demo' },
  { target: 'core', from: ['park', 'server', 'mobile', 'cli', 'scripts'] },
  { target: 'park', from: ['server', 'mobile', 'cli', 'scripts'] },
  { target: 'server', from: ['mobile', 'cli', 'scripts'] },
  { target: 'mobile/src', from: ['park', 'server', 'cli', 'scripts'] },
];

const TESTS = ['**/test/**', 'e2e/**', 'bench/**'];
const message = 'Hermes, the engine on phones, lacks this or gets it wrong.';
const MISSING_ON_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property, message })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message })),
  ...['RelativeTimeFormat', 'PluralRules', 'DateTimeFormat', 'ListFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property, message }),
  ),
];

export default defineConfig([
  globalIgnores(['**/dist/', '.data/', 'mobile/{ios,android,park-bundle,.expo}/']),
  expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.web.js', '.web.jsx'] } },
    },
    rules: { 'import/named': 'error', 'prefer-const': 'error' },
  },
  { ignores: TESTS, rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  {
    files: ['mobile/src/**', 'core/**'],
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
    },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
]);
