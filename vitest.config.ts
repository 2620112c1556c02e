import { defineConfig } from 'vitest/config';

const limits = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    projects: [
      // The shared packages run on the phone, so they are tested without what Hermes lacks.
      {
        test: {
          ...limits,
          name: 'packages',
          include: ['packages/**/*.test.ts'],
          setupFiles: 'test/support/like-hermes.ts',
        },
      },
      { test: { ...limits, name: 'server', include: ['test/**/*.test.ts'] } },
      {
        test: {
          testTimeout: 900_000,
          hookTimeout: 120_000,
          name: 'long',
          include: ['test/**/*.long.ts'],
        },
      },
    ],
  },
});
