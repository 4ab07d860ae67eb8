const { AndroidConfig, withStringsXml } = require('expo/config-plugins');

/** Adds the default values of string resources that the app config's `locales` translate. */
module.exports = function withAndroidStrings(config, valuesByName) {
  return withStringsXml(config, (stringsConfig) => ({
    ...stringsConfig,
    modResults: AndroidConfig.Strings.setStringItem(
      Object.entries(valuesByName).map(([name, value]) =>
        AndroidConfig.Resources.buildResourceItem({ name, value }),
      ),
      stringsConfig.modResults,
    ),
  }));
};
