/** Native ES modules, so that the server and its libraries load as they do in production. */
const inNode = (displayName, folder) => ({
  displayName,
  roots: [`<rootDir>/${folder}`],
  testMatch: ['**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: {'\\.ts$': ['babel-jest', {babelrc: false, configFile: false, presets: ['@babel/preset-typescript']}]},
});

export default {
  testTimeout: 120_000,
  testSequencer: '<rootDir>/scripts/longest-first.js',
  projects: [inNode('rules', 'rules/test'), inNode('server', 'server/test'), inNode('services', 'app/test/services')],
};
