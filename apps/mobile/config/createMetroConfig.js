const { getDefaultConfig } = require('expo/metro-config');

exports.createMetroConfig = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // `catalog` files hold the food index, which loads after startup instead of with the bundle.
  config.resolver.assetExts.push('wasm', 'catalog');
  return config;
};
