// Draws the app icon, the Android adaptive icon and the splash icon into assets/.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { expo } = require('../app.json');
const { getLaunchOptions } = require('./chromium');

const ICON_PACKAGE = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const IMAGE_SIZE_PX = 1024;
const BRAND_COLOR = expo.android.adaptiveIcon.backgroundColor;

const ICONS = [
  { fileName: 'icon.png', background: BRAND_COLOR, radiusPx: 0, glyphSizePx: 600 },
  // Android masks an adaptive icon to the central 61% of the image.
  { fileName: 'adaptive-icon.png', background: 'transparent', radiusPx: 0, glyphSizePx: 400 },
  { fileName: 'splash-icon.png', background: BRAND_COLOR, radiusPx: 280, glyphSizePx: 600 },
];

function renderIconHtml({ background, radiusPx, glyphSizePx }) {
  const font = readFileSync(require.resolve(`${ICON_PACKAGE}/Fonts/Ionicons.ttf`), 'base64');
  const codePoint = require(`${ICON_PACKAGE}/glyphmaps/Ionicons.json`).receipt;
  return `
    <style>
      @font-face { font-family: Ionicons; src: url(data:font/ttf;base64,${font}); }
      body { margin: 0; }
      div {
        display: grid; place-items: center; height: 100vh; border-radius: ${radiusPx}px;
        background: ${background}; color: white; font: ${glyphSizePx}px/1 Ionicons;
      }
    </style>
    <div>&#${codePoint};</div>`;
}

async function main() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const icon of ICONS) {
    await page.setContent(renderIconHtml(icon));
    await page.screenshot({
      path: path.resolve(__dirname, '../assets', icon.fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

main();
