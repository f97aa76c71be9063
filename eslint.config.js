const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');

const { zones } = require('./scripts/import-rules');

const paths = [
  { name: 'react-native', importNames: ['Alert'], message: "Use the app's own dialog." },
  { name: 'date-fns', message: 'Import each function by its own path.' },
  { name: 'es-toolkit', message: 'Import each function by its own path.' },
  { name: '@expo/vector-icons', message: 'Use Icon, so that only one icon font ships.' },
];

const message = 'Reach the server through a service.';
const waysToTheServer = [
  { group: ['firebase/*'], message },
  { group: ['@/lib/*/contract'], importNamePattern: 'Calls$', message },
];

const doors = {
  group: ['@/functions/core/serve', '@/functions/core/caller', 'firebase-functions/*'],
  message: 'An operation knows its actor, and nothing of how the request came.',
};
const writers = ['runTransaction', 'batch', 'bulkWriter', 'recursiveDelete'].map(property => ({
  property,
  message: 'Write through actor.transact, which only a checked actor has.',
}));

const phoneClock = [
  'MemberExpression[object.name=/^(Date|Timestamp)$/][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'ImportDeclaration[source.value=/^date-fns.*(Today|Tomorrow|Yesterday|ToNow|isThis|isPast|isFuture)/]',
].map(selector => ({
  selector,
  message: "A phone's clock can be wrong. Use useNow, or serverNow or stopwatch from lib/clock.",
}));

const TEST_GLOBALS =
  'Buffer __dirname jest describe test it expect beforeAll beforeEach afterAll afterEach'.split(
    ' '
  );

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      '.work',
      'android',
      'ios',
      'dev/public/pdfjs',
      '**/expo-env.d.ts',
    ],
  },
  expo,
  prettier,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-restricted-imports': ['error', { paths }],
    },
  },
  {
    files: ['{app,components,hooks,contexts}/**'],
    rules: { 'no-restricted-imports': ['error', { paths, patterns: waysToTheServer }] },
  },
  {
    files: ['functions/feed/{operations,perform}.ts', 'functions/{bookings,samples,reports}/**'],
    ignores: ['functions/*/index.ts'],
    rules: {
      'no-restricted-imports': ['error', { paths, patterns: [doors] }],
      'no-restricted-properties': ['error', ...writers],
    },
  },
  {
    files: ['{app,components,hooks,contexts,services,lib}/**'],
    ignores: ['lib/clock.ts'],
    rules: { 'no-restricted-syntax': ['error', ...phoneClock] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
    },
  },
  // tsc would not notice a missing name here.
  {
    files: ['{bench,test}/**'],
    languageOptions: { globals: Object.fromEntries(TEST_GLOBALS.map(name => [name, 'readonly'])) },
    rules: { 'no-undef': 'error' },
  },
  // pdf.js is copied there only when the app is served.
  { files: ['dev/public/*.js'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.js', 'bench/**'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
