const ESM_PACKAGES = '@shopify/flash-list|fast-check|p-limit|pure-rand|yocto-queue';

function createProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/src'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/teardown.ts'],
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
    ),
    moduleNameMapper: { '\\.(css|ogg|flac|webp)$': '<rootDir>/test/support/asset-module.js' },
  };
}

const { transformIgnorePatterns, moduleNameMapper, roots } = createProject('ios');

/** A .test.tsx file runs on both phone presets; a .test.ts file runs once, in plain Node. */
module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios'),
    createProject('android'),
    {
      displayName: 'node',
      roots,
      testEnvironment: '<rootDir>/test/support/web-audio-environment.js',
      setupFilesAfterEnv: ['<rootDir>/test/support/teardown.ts'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transformIgnorePatterns,
      moduleNameMapper,
    },
  ],
};
