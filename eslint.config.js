const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');

/** Imports run one way along this list. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'ports', 'lib'];
const NOT_SHIPPED = ['dev', 'test', 'bench', 'scripts'];

const zones = [
  ...LAYERS.map((layer, depth) => ({
    target: layer,
    from: [...LAYERS.slice(0, depth), 'adapters', 'functions', ...NOT_SHIPPED],
  })),
  { target: 'functions', from: [...LAYERS.slice(0, -1), 'adapters', ...NOT_SHIPPED] },
  {
    target: ['adapters', 'config', 'constants', 'index.tsx', 'start.tsx'],
    from: ['functions', ...NOT_SHIPPED],
  },
];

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
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: "Use the app's own dialog." },
        { name: 'date-fns', message: 'Import each function by its own path.' },
        { name: '@expo/vector-icons', message: 'Use Icon, so that only one icon font ships.' },
      ],
    },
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
  // Neither tsc nor a test run would notice a missing name here.
  {
    files: ['bench/**'],
    languageOptions: { globals: { Buffer: 'readonly' } },
    rules: { 'no-undef': 'error' },
  },
  // pdf.js is copied there only when the app is served.
  { files: ['dev/public/*.js'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.js', 'bench/**'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
