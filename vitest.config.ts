import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@core': folder('core'), '@': folder('app/src') } },
  test: {
    include: ['{core,server,tools,app/src}/**/*.test.ts'],
    exclude: ['**/*.phone.test.ts'],
    setupFiles: ['tools/testing/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
