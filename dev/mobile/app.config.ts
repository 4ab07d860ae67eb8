import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tarelka.dev';

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp: production } = getConfig(`${projectRoot}/../../apps/mobile`, {
    isPublicConfig: true,
  });
  return {
    ...production,
    name: 'Tarelka Dev',
    ios: { ...production.ios, bundleIdentifier: APPLICATION_ID },
    android: { ...production.android, package: APPLICATION_ID },
  };
}
