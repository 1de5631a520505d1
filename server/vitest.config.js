import { defineConfig } from 'vitest/config';

export default defineConfig({
  // With these two settings, @palmtill/domain finds its peer dependencies in this package.
  resolve: { preserveSymlinks: true },
  test: {
    server: { deps: { inline: ['@palmtill/domain'] } },
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    // Each file builds its own app and clears the database, so it need not reload the modules.
    isolate: false,
    restoreMocks: true,
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
