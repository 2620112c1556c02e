const preset = require('jest-expo/ios/jest-preset');

const [sources, [transformer, options]] = Object.entries(preset.transform).find(([pattern]) =>
  pattern.includes('[jt]sx'),
);
// The screens are tested as they are shipped: through the React Compiler.
const babel = [
  transformer,
  { ...options, caller: { ...options.caller, supportsReactCompiler: true } },
];

module.exports = {
  preset: 'jest-expo/ios',
  testMatch: ['<rootDir>/test/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/stand-ins.tsx'],
  testTimeout: 300_000,
  maxWorkers: 2,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Exported for `import` only, which Jest does not resolve.
    '^@zip.js/.*$': '<rootDir>/../../node_modules/$0',
  },
  transform: { [sources]: babel, '\\.mjs$': babel },
  // These ship only as ES modules.
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@noble|@zip\\.js|@shopify|lucide|'),
  ),
};
