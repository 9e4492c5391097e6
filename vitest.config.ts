import { defineConfig } from 'vitest/config';

const shared = {
  testTimeout: 90_000,
  hookTimeout: 90_000,
  expect: { poll: { timeout: 20_000 } },
  // Importing the server takes about 3 s, so a worker does it once. Each file has its own database and server.
  isolate: false,
};

export default defineConfig({
  test: {
    // A test spends much of its time waiting for PostgreSQL or Chromium.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          ...shared,
          name: 'node',
          include: ['{core,server,app}/src/**/*.test.ts', 'test/*.test.ts'],
          globalSetup: ['test/setup/template-database.ts', 'test/setup/server-build.ts'],
          setupFiles: 'test/setup/seed.ts',
        },
      },
      {
        test: {
          ...shared,
          name: 'journeys',
          include: ['test/journeys/*.test.ts'],
          globalSetup: ['test/setup/template-database.ts', 'test/setup/browser-build.ts'],
        },
      },
      // Projects start in the order of their names, and this one is a single long file.
      { test: { name: 'bundles', include: ['test/phone/*.test.ts'], testTimeout: 600_000 } },
    ],
  },
});
