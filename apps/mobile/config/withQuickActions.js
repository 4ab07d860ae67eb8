const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');
const quickActions = require('./quickActions.json');
const { replaceAnchor } = require('./replaceAnchor');
const withAndroidStrings = require('./withAndroidStrings');

const SHORTCUTS_METADATA_NAME = 'android.app.shortcuts';
const SWIFT_ANCHOR = '  // Linking API';

/** The scene delegate calls this method at a cold start too. An item's type is its URL. */
const SWIFT_SOURCE = `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    guard let url = URL(string: shortcutItem.type) else { return completionHandler(false) }
    completionHandler(self.application(application, open: url, options: [:]))
  }

${SWIFT_ANCHOR}`;

function buildIconXml({ androidIconPath }) {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#F6F8FA" android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0"/>
  <group android:translateX="12" android:translateY="12">
    <path android:strokeColor="#2563EB" android:strokeWidth="2" android:strokeLineJoin="round"
      android:pathData="${androidIconPath}"/>
  </group>
</vector>
`;
}

function buildShortcutsXml({ scheme, android }) {
  const shortcuts = quickActions.map(
    (action) => `
  <shortcut android:shortcutId="${action.name}" android:icon="@drawable/${action.name}"
    android:shortcutShortLabel="@string/${action.name}">
    <intent android:action="android.intent.action.VIEW" android:data="${scheme}://${action.path}"
      android:targetPackage="${android.package}" android:targetClass="${android.package}.MainActivity"/>
  </shortcut>`,
  );
  return `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">${shortcuts.join('')}\n</shortcuts>\n`;
}

async function writeAndroidResources(config) {
  const files = [
    ['xml/shortcuts.xml', buildShortcutsXml(config)],
    ...quickActions.map((action) => [`drawable/${action.name}.xml`, buildIconXml(action)]),
  ];
  for (const [name, contents] of files) {
    const filePath = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res', name);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, contents);
  }
  return config;
}

function addShortcutsMetadata(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
  activity['meta-data'] = [
    ...(activity['meta-data'] ?? []).filter(
      ({ $ }) => $['android:name'] !== SHORTCUTS_METADATA_NAME,
    ),
    { $: { 'android:name': SHORTCUTS_METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
  ];
  return config;
}

function addShortcutItems(config) {
  config.modResults.UIApplicationShortcutItems = quickActions.map((action) => ({
    UIApplicationShortcutItemType: `${config.scheme}://${action.path}`,
    // A key of InfoPlist.strings, which the app config's `locales` generate.
    UIApplicationShortcutItemTitle: action.name,
    UIApplicationShortcutItemIconSymbolName: action.iosSymbol,
  }));
  return config;
}

function addShortcutHandler(config) {
  replaceAnchor(config.modResults, SWIFT_ANCHOR, SWIFT_SOURCE);
  return config;
}

/**
 * Adds home-screen quick actions that open deep links. expo-quick-actions loses the action at a cold
 * start under the scene life cycle, and on Android after a widget has started the JavaScript runtime.
 */
module.exports = function withQuickActions(config) {
  return withPlugins(config, [
    [
      withAndroidStrings,
      Object.fromEntries(quickActions.map(({ name, titles }) => [name, titles.en])),
    ],
    [withDangerousMod, ['android', writeAndroidResources]],
    [withAndroidManifest, addShortcutsMetadata],
    [withInfoPlist, addShortcutItems],
    [withAppDelegate, addShortcutHandler],
  ]);
};
