const expoPreset = require('jest-expo/jest-preset');

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.work/'],
};

/** Packages that ship as ES modules alone, which Jest must compile. */
const ES_MODULES = '@exodus/bytes|@nkzw';

const FOR_NODE = [
  'babel-jest',
  {
    configFile: false,
    presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
  },
];

const onNode = (name, ...setUp) => ({
  ...shared,
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  setupFiles: ['<rootDir>/test/support/point-at-emulators.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/seeded-properties.ts', ...setUp],
  transform: { '\\.[jt]sx?$': FOR_NODE },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
});

const onPhone = platform => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  transform: {
    // Large, and plain JavaScript, which the app's own presets take far longer over.
    '/node_modules/@?firebase/.+js$': FOR_NODE,
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|@?firebase|`)
  ),
});

module.exports = {
  projects: [
    ...['lib', 'connector', 'release', 'indexes'].map(name => onNode(name)),
    onNode('server', '<rootDir>/test/support/tidy-streams.ts'),
    ...['ios', 'android'].map(onPhone),
  ],
  // The first test of a screen also compiles the app, which takes minutes on a slow computer.
  testTimeout: 600_000,
};
