import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, test } from 'vitest';
import { parseSettings, settingsSchema } from '../../../settings';

const server = await startTestServer();
afterAll(() => server.close());

const linkSettingsSchema = settingsSchema.pick({
  APPLICATION_ID: true,
  APPLE_TEAM_ID: true,
  ANDROID_CERTIFICATE_FINGERPRINTS: true,
});
const createFingerprint = (byte) => Array(32).fill(byte).join(':');

function readAssociationFiles(environment) {
  Object.assign(server.context.settings, parseSettings(linkSettingsSchema, environment));
  return Promise.all(
    ['apple-app-site-association', 'assetlinks.json'].map(async (name) => {
      const response = await server.fastify.inject(`/.well-known/${name}`);
      expect(response.headers['content-type']).toMatch(/^application\/json/);
      return response.json();
    }),
  );
}

test('without settings, the files associate no app', async () => {
  expect(await readAssociationFiles({})).toEqual([{ applinks: { details: [] } }, []]);
});

test('the files name the app, its certificates and the link path', async () => {
  const [apple, android] = await readAssociationFiles({
    APPLICATION_ID: 'com.example.food',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERTIFICATE_FINGERPRINTS: `${createFingerprint('ab')}, ${createFingerprint('01')},`,
  });
  expect(apple.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.example.food'], components: [{ '/': '/link/*' }] },
  ]);
  expect(android[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'com.example.food',
    sha256_cert_fingerprints: [createFingerprint('AB'), createFingerprint('01')],
  });
});

test('a SHA-1 fingerprint is refused by name', () => {
  expect(() =>
    parseSettings(linkSettingsSchema, {
      ANDROID_CERTIFICATE_FINGERPRINTS: Array(20).fill('AB').join(':'),
    }),
  ).toThrow(/ANDROID_CERTIFICATE_FINGERPRINTS.*SHA-256/);
});
