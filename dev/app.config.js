const { expo } = require('../app.json');

// The dev entry runs in Expo Go and in a browser, so native build settings do not apply to it.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  android: { package: expo.android.package },
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  icon: `../${expo.icon}`,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
  experiments: { ...expo.experiments, typedRoutes: false },
};
