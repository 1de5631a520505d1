const path = require('node:path');
const { expo } = require('../app.json');

const resolveAsset = (assetPath) => path.resolve(__dirname, '..', assetPath);

// Native settings are left out: the development build is compiled from the root project.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { favicon: resolveAsset('assets/splash-icon.png') },
  extra: {},
};
