// These ship only as ES modules, which Jest has to compile.
const ES_MODULES = 'uuid|country-to-currency';

const shared = {
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/supabase'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^bwip-js/generic$': 'bwip-js/node' },
};

const inNode = (displayName, testMatch) => ({
  ...shared,
  displayName,
  testMatch,
  transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
});

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx', '<rootDir>/src/device/**/*.test.tsx'],
  setupFiles: ['<rootDir>/test/screens/setup.js'],
  transformIgnorePatterns: require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns.map(
    (pattern) => pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
});

module.exports = {
  // The first screen test compiles every route.
  testTimeout: 180_000,
  // The default leaves one core idle, which serializes the run on a two-core machine.
  maxWorkers: '100%',
  projects: [
    inNode('unit', ['<rootDir>/{src,dev,supabase,test/simulation}/**/*.test.ts']),
    inNode('integration', ['<rootDir>/test/integration/**/*.test.ts']),
    onPhone('ios'),
    onPhone('android'),
  ],
};
