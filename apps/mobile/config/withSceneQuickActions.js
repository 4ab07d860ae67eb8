const { withAppDelegate } = require('expo/config-plugins');
const { replaceAnchor } = require('./replaceAnchor');

const IMPORT_ANCHOR = 'import React\n';
const METHOD_ANCHOR = '  // Linking API';

const SWIFT_SOURCE = `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    _ = ExpoQuickActionsAppDelegate().application(
      application, didFinishLaunchingWithOptions: [.shortcutItem: shortcutItem])
    super.application(application, performActionFor: shortcutItem, completionHandler: completionHandler)
  }

${METHOD_ANCHOR}`;

/**
 * expo-quick-actions reads the action that started the app from the launch options, which are
 * empty under the scene life cycle. This plugin passes it the action that the scene forwards.
 */
module.exports = function withSceneQuickActions(config) {
  return withAppDelegate(config, (delegateConfig) => {
    const { modResults } = delegateConfig;
    replaceAnchor(modResults, IMPORT_ANCHOR, `internal import ExpoQuickActions\n${IMPORT_ANCHOR}`);
    replaceAnchor(modResults, METHOD_ANCHOR, SWIFT_SOURCE);
    return delegateConfig;
  });
};
