const process = require('node:process');
const { getDefaultConfig } = require('expo/metro-config');
const { writeTranslationAsset } = require('./writeTranslationAsset');

// Expo CLI options, set here so that Gradle and Xcode builds get them. They leave out the icon font
// of the router's native tabs and Expo's streaming `fetch`, neither of which the app uses.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

exports.createMetroConfig = function createMetroConfig(projectDirectory) {
  writeTranslationAsset();
  const config = getDefaultConfig(projectDirectory);
  // `catalog` files hold data that is read on demand instead of compiled into the bundle.
  config.resolver.assetExts.push('wasm', 'catalog');
  // The app imports this package and its zod resolver requires it, which would bundle both builds.
  config.resolver.resolveRequest = (context, moduleName, platform) =>
    context.resolveRequest(
      moduleName === 'react-hook-form' ? { ...context, isESMImport: false } : context,
      moduleName,
      platform,
    );
  // Babel's module transform assigns exports; Expo's adds a getter to the bytecode for each one.
  config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
    transform: { experimentalImportSupport: platform === 'web', inlineRequires: false },
  });
  return config;
};
