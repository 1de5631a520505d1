const { defineConfig } = require('@playwright/test');
const flowConfig = require('../../playwright.config');

// The dev bar sits above the app and is cropped from every picture.
const DEV_BAR_HEIGHT = 28;

function createViewport(width, height) {
  return { width, height: height + DEV_BAR_HEIGHT };
}

module.exports = defineConfig({
  ...flowConfig,
  testDir: '.',
  testMatch: '*.scenes.js',
  webServer: flowConfig.webServer.map((server) => ({ ...server, cwd: '../..' })),
  projects: [
    { name: 'en-light', use: { viewport: createViewport(390, 844) } },
    {
      name: 'zh-dark',
      use: { viewport: createViewport(390, 844), locale: 'zh-TW', colorScheme: 'dark' },
    },
    { name: 'small-longest', use: { viewport: createViewport(320, 568) } },
  ],
});
