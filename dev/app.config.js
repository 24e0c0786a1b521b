const { expo } = require('../app.json');

// Config plugins and icons apply to native builds only, which use the root project.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  backgroundColor: expo.backgroundColor,
  platforms: [...expo.platforms, 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/splash-icon.png' },
};
