const { URL } = require('node:url');
const { z } = require('zod');

const LOCAL_HOST_PATTERN = /(^|\.)(localhost|local)$|^[\d.]+$|^\[/;

function isPublicOrigin(text) {
  const url = URL.parse(text);
  return (
    url?.protocol === 'https:' && url.pathname === '/' && !LOCAL_HOST_PATTERN.test(url.hostname)
  );
}

const releaseSettingsSchema = z.object({
  APPLICATION_ID: z
    .string('required, for example com.example.tarelka')
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'expected an id such as com.example.tarelka'),
  EXPO_PUBLIC_API_URL: z
    .string('required, for example https://tarelka.example.com')
    .refine(isPublicOrigin, 'expected an https:// URL with a public host name and no path'),
});

/** Throws an error that names each missing or invalid setting of a native release. */
function assertReleaseSettings(environment) {
  const { error } = releaseSettingsSchema.safeParse(environment);
  if (!error) return;
  const lines = error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Error(
    ['Invalid release settings (see apps/mobile/.env.example):', ...lines].join('\n'),
  );
}

module.exports = { assertReleaseSettings };
