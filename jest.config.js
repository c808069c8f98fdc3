const ESM_ONLY = ['mime', 'pretty-bytes', 'd3-.*', 'internmap'].join('|');

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/phone/'],
      modulePathIgnorePatterns: ['<rootDir>/.cache/'],
      globalSetup: '<rootDir>/test/support/buildEngineFirst.ts',
      transform: {
        '\\.m?[jt]sx?$': [
          'babel-jest',
          { caller: { name: 'metro', platform: 'web', isServer: true } },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY})/)`],
    },
    '<rootDir>/test/phone',
  ],
};
