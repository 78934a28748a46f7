module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/browser'],
  globalSetup: '<rootDir>/test/browser/startServer.ts',
  globalTeardown: '<rootDir>/test/browser/stopServer.ts',
  // Each page runs the detector on several threads.
  maxWorkers: 1,
  testTimeout: 240_000,
};
