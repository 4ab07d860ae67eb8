const { withAppDelegate } = require('expo/config-plugins');
const { replaceAnchor } = require('./replaceAnchor');

const SWIFT_ANCHOR = '    let delegate = ReactNativeDelegate()';
const SWIFT_SOURCE = `    var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite")
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(resourceValues)

${SWIFT_ANCHOR}`;

/** Keeps expo-sqlite's directory, which holds the HealthKit samples, out of iCloud backups. */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (delegateConfig) => {
    replaceAnchor(delegateConfig.modResults, SWIFT_ANCHOR, SWIFT_SOURCE);
    return delegateConfig;
  });
};
