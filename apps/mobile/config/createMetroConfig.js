const process = require('node:process');
const { getDefaultConfig } = require('expo/metro-config');

// Expo CLI's option to leave out the icon font of the router's native tabs, which the app does not
// use. It is set here so that Gradle builds get it.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

exports.createMetroConfig = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // `catalog` files hold data that is read on demand instead of compiled into the bundle.
  config.resolver.assetExts.push('wasm', 'catalog');
  return config;
};
