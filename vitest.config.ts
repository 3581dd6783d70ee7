import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@core': folder('core'), '@': folder('app/src') } },
  test: {
    exclude: ['**/*.phone.test.ts'],
    setupFiles: ['tools/testing/seed.ts', 'server/accounts/testing/quickHashes.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{core,server,tools,app/src}/**/*.test.ts'],
          exclude: ['**/*.postgres.test.ts'],
        },
      },
      // The API's tests a second time, and those that only PostgreSQL can pass.
      {
        extends: true,
        test: {
          name: 'postgres',
          include: ['server/{accounts,community}/**/*.test.ts', 'server/**/*.postgres.test.ts'],
          globalSetup: ['server/database/testing/globalSetup.ts'],
          setupFiles: ['server/database/testing/skipWithoutPostgres.ts'],
        },
      },
    ],
  },
});
