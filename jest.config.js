const expoPreset = require('jest-expo/jest-preset');

const { filesOf } = require('./test/support/layer-files');

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.work/'],
};

/** Packages that ship as ES modules alone, which Jest must compile. */
const ES_MODULES = '@exodus/bytes|@nkzw|saxen';

/** SWC, which is many times faster than Babel. */
const swc = (parser, transform, env) => [
  '@swc/jest',
  {
    swcrc: false,
    isModule: parser.syntax === 'typescript' || 'unknown',
    sourceMaps: true,
    jsc: { parser, transform },
    env,
  },
];

/** Jest's sandbox makes every use of a global slow, unless it is handed to each module. */
const BUSY_GLOBALS = 'Array JSON Map Math Number Object Set String Symbol'.split(' ');

const onNode = (name, ...setUp) => ({
  ...shared,
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  setupFiles: ['<rootDir>/test/support/point-at-emulators.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/seeded-properties.ts', ...setUp],
  sandboxInjectedGlobals: BUSY_GLOBALS,
  transform: { '\\.[jt]s$': swc({ syntax: 'typescript' }) },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
});

const FLOW = { syntax: 'flow', jsx: true, all: true, enums: true, components: true };
/** React Native's mocks read the prototype of each component, which an arrow function lacks. */
const NO_ARROWS = { targets: 'node 20', include: ['transform-arrow-functions'] };

function onPhone(platform) {
  const asExpoDoes = {
    react: { runtime: 'automatic', importSource: 'react-native-css-interop' },
    optimizer: { simplify: false, globals: { vars: { 'process.env.EXPO_OS': `'${platform}'` } } },
    useDefineForClassFields: false,
  };
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
    // The first match wins. React Native itself is written in Flow.
    transform: {
      '/node_modules/@?react-native/.+\\.js$': swc(FLOW, asExpoDoes, NO_ARROWS),
      '\\.m?js$': swc({ syntax: 'ecmascript', jsx: true }, asExpoDoes),
      '\\.ts$': swc({ syntax: 'typescript' }, asExpoDoes),
      '\\.tsx$': swc({ syntax: 'typescript', tsx: true }, asExpoDoes),
    },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', `(?!(${ES_MODULES}|@?firebase|`)
    ),
  };
}

const server = onNode(
  'server',
  '<rootDir>/test/support/tidy-streams.ts',
  '<rootDir>/test/support/own-frames.ts',
  '<rootDir>/test/support/protocol-once.ts',
  '<rootDir>/test/support/quiet-sign-ins.ts'
);

/** The same tests, with as many files as can in one sandbox. It is how `npm test` runs them. */
const together = ({ displayName: layer, ...project }) => ({
  ...project,
  displayName: `${layer}-together`,
  globals: { LAYER: layer },
  testMatch: ['test/support/together.ts', ...filesOf(layer).alone].map(it => `<rootDir>/${it}`),
});

module.exports = {
  projects: [
    ...[onNode('lib'), server].flatMap(project => [project, together(project)]),
    ...['connector', 'release', 'indexes'].map(name => onNode(name)),
    ...['ios', 'android'].map(onPhone),
  ],
  // The first test of a screen also compiles the app, which takes minutes on a slow computer.
  testTimeout: 600_000,
};
