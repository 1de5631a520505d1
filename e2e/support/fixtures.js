import { test as baseTest, expect } from '@playwright/test';
import { connectToTestServer } from './app';
import { createOwner } from './arrange';

export { expect };

export const test = baseTest.extend({
  context: async ({ context }, provide) => {
    const uncaughtErrors = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await connectToTestServer(context);
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  owner: async ({}, provide) => provide(await createOwner()),
});
