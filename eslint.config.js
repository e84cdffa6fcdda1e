const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const { defineConfig } = require('eslint/config');

const features = (...names) => names.map((name) => `./src/features/${name}`);

/** Lowest first. A folder imports from its own tier or a lower one. */
const TIERS = [
  ['./src/metrics'],
  ['./src/constants', './src/locales'],
  ['./src/components', './src/hooks'],
  ['./src/widgets'],
  features('sources', 'preferences', 'entitlement', 'database'),
  features('sampling', 'history', 'data-usage'),
  features('dashboard', 'detail', 'status-bar', 'settings', 'bluetooth', 'widgets', 'pro', 'sync', 'faq'),
  features('startup'),
  ['./src/app'],
];
const zones = [
  ...TIERS.slice(0, -1).map((target, tier) => ({ target, from: TIERS.slice(tier + 1).flat() })),
  { target: './helper', from: './src', except: ['./metrics'] },
  { target: './src', from: './helper' },
];

const TESTS = ['**/*.test.*', '**/testing/**', 'test/**', 'e2e/**', 'checks/**', 'bench/**'];
const globalsOf = (names) => Object.fromEntries(names.split(' ').map((name) => [name, 'readonly']));

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'ios', 'android', 'test-results', 'expo-env.d.ts'] },
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    languageOptions: { globals: globalsOf('__dirname Buffer') },
  },
  {
    files: ['src/**', 'helper/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'react/jsx-no-literals': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import each icon from lucide-react-native/icons/: the root doubles the bundle.',
          allowTypeImports: true,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(verifyPurchase|validateReceipt|kitApi)/]',
          message: 'These expo-iap calls reach a hosted service.',
        },
        {
          selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
          message: 'Hermes lacks this method.',
        },
      ],
    },
  },
  {
    files: ['src/metrics/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', 'node:*'] }] },
  },
  {
    files: TESTS,
    languageOptions: {
      globals: globalsOf('jest describe it test expect beforeAll beforeEach afterAll afterEach'),
    },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright names a fixture's callback `use`.
      'react-hooks/rules-of-hooks': 'off',
    },
  },
]);
