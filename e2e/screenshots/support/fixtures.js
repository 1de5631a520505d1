import path from 'node:path';
import { test as flowTest } from '../../support/fixtures';
import { createScene } from './scene';
import { createShop } from './shop';
import { SHOP_DATA_BY_PROJECT } from './shopData';

export const test = flowTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  shopData: ({}, provide, { project }) => provide(SHOP_DATA_BY_PROJECT[project.name]),

  shop: async ({ owner, shopData }, provide) => provide(await createShop(owner, shopData)),

  scene: ({ page, locale }, provide, { project }) =>
    provide(
      createScene(page, {
        language: locale,
        outputDirectory: path.join(project.testDir, '../../screenshots', project.name),
      }),
    ),
});
