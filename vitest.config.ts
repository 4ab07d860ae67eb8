import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
    projects: [
      // The app's stores are module singletons, so only its tests need a process for each file.
      // Its `*.test.tsx` files render React Native and run under Jest.
      { extends: true, test: { name: 'app', include: ['apps/mobile/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'node',
          include: ['{packages,apps/server,apps/admin,dev}/**/*.test.ts'],
          isolate: false,
        },
      },
    ],
  },
});
