const { getDefaultConfig } = require('expo/metro-config');

exports.createMetroConfig = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // `catalog` files hold data that is read on demand instead of compiled into the bundle.
  config.resolver.assetExts.push('wasm', 'catalog');
  return config;
};
