import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tarelka.dev';

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp: production } = getConfig(`${projectRoot}/../../apps/mobile`, {
    isPublicConfig: true,
  });
  return {
    ...production,
    name: 'Tarelka Dev',
    // `getConfig` has run the plugins, which derived `extra` and `entitlements` from the other id.
    extra: {},
    ios: {
      ...production.ios,
      bundleIdentifier: APPLICATION_ID,
      entitlements: {},
      associatedDomains: undefined,
    },
    android: { ...production.android, package: APPLICATION_ID, intentFilters: [] },
    plugins: production.plugins?.filter(
      (plugin) => !String(plugin).endsWith('/withReleaseSettings.js'),
    ),
  };
}
