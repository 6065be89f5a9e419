import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

function resolveDirectory(name: string): string {
  return fileURLToPath(new URL(name, import.meta.url));
}

export default defineConfig({
  resolve: {
    alias: {
      '@': resolveDirectory('expo'),
      '@dev': resolveDirectory('dev'),
      '@test': resolveDirectory('test'),
    },
  },
  test: {
    env: { TZ: 'Europe/Kyiv' },
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: ['{core,server,dev,bench}/**/*.test.ts', 'test/integration/**/*.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'system',
          include: ['test/{build,e2e}/**/*.test.ts'],
          fileParallelism: false,
          testTimeout: 300_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
