const path = require('node:path');
const { getConfig } = require('expo/config');

// Native settings are left out: a development build is compiled from the root config, and its
// debug variant already allows cleartext traffic to the local API.
const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments, extra } =
  getConfig(path.resolve(__dirname, '..'), { skipPlugins: true }).exp;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  extra,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  web: { output: 'single', favicon: '../assets/icon.png' },
};
