import { defineConfig } from 'vitest/config';

const slow = { testTimeout: 90_000, hookTimeout: 90_000, expect: { poll: { timeout: 20_000 } } };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...slow,
          name: 'node',
          include: ['{core,server,app}/src/**/*.test.ts', 'test/*.test.ts'],
          globalSetup: ['test/setup/template-database.ts', 'test/setup/server-build.ts'],
          setupFiles: 'test/setup/seed.ts',
        },
      },
      {
        test: {
          ...slow,
          name: 'journeys',
          include: ['test/journeys/*.test.ts'],
          globalSetup: ['test/setup/template-database.ts', 'test/setup/browser-build.ts'],
        },
      },
      { test: { name: 'phone', include: ['test/phone/*.test.ts'], testTimeout: 600_000 } },
    ],
  },
});
