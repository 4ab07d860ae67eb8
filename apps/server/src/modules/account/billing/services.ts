import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { emailSchema } from '@tarelka/core/account/auth/endpoints';
import type { StoreName } from '@tarelka/core/account/billing/plans';
import { z } from 'zod';
import {
  applicationIdSchema,
  createListSetting,
  parseSettings,
  type Environment,
} from '../../../settings';
import { AppStoreVerifier } from './AppStoreVerifier';
import { GooglePlayVerifier } from './GooglePlayVerifier';
import type { StoreVerifier } from './storeVerifier';

const filePathSchema = z.string().refine(existsSync, 'file does not exist');

const googlePlaySettingsSchema = z.object({
  GOOGLE_PLAY_KEY_FILE: filePathSchema,
  GOOGLE_PLAY_NOTIFICATION_SECRET: z.string().min(32).max(200),
  GOOGLE_PLAY_PACKAGE_NAME: applicationIdSchema,
});

const appStoreSettingsSchema = z.object({
  APP_STORE_KEY_FILE: filePathSchema,
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ROOT_CERTIFICATE_FILE: filePathSchema,
  APP_STORE_BUNDLE_ID: applicationIdSchema,
  APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
  APP_STORE_SANDBOX_ACCOUNTS: createListSetting(emailSchema),
});

export interface BillingServices {
  /** A store without credentials has no verifier, so it sells and grants nothing. */
  storeVerifiers: Partial<Record<StoreName, StoreVerifier>>;
}

/** The store libraries are large, so each is imported on its first use. A failure is not cached. */
function createLazyLoader<Value>(loadValue: () => Promise<Value>): () => Promise<Value> {
  let value: Value | undefined;
  return async () => (value ??= await loadValue());
}

function createGooglePlayVerifier(environment: Environment): StoreVerifier {
  const settings = parseSettings(googlePlaySettingsSchema, {
    ...environment,
    GOOGLE_PLAY_PACKAGE_NAME: environment.GOOGLE_PLAY_PACKAGE_NAME || environment.APPLICATION_ID,
  });
  return new GooglePlayVerifier({
    packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
    notificationSecret: settings.GOOGLE_PLAY_NOTIFICATION_SECRET,
    clock: { getTime: Date.now },
    loadClient: createLazyLoader(async () => {
      const { androidpublisher, auth } = await import('@googleapis/androidpublisher');
      return androidpublisher({
        version: 'v3',
        auth: new auth.GoogleAuth({
          keyFile: settings.GOOGLE_PLAY_KEY_FILE,
          scopes: 'https://www.googleapis.com/auth/androidpublisher',
        }),
      });
    }),
  });
}

function createAppStoreVerifier(environment: Environment): StoreVerifier {
  const settings = parseSettings(appStoreSettingsSchema, {
    ...environment,
    APP_STORE_BUNDLE_ID: environment.APP_STORE_BUNDLE_ID || environment.APPLICATION_ID,
  });
  const {
    APP_STORE_KEY_ID: keyId,
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_BUNDLE_ID: bundleId,
  } = settings;
  return new AppStoreVerifier(
    createLazyLoader(async () => {
      const library = await import('@apple/app-store-server-library');
      const signingKey = await readFile(settings.APP_STORE_KEY_FILE, 'utf8');
      const rootCertificate = await readFile(settings.APP_STORE_ROOT_CERTIFICATE_FILE);
      // The library's other two environments skip signature verification.
      const { PRODUCTION, SANDBOX } = library.Environment;
      return [PRODUCTION, SANDBOX].map((name) => ({
        verifier: new library.SignedDataVerifier(
          [rootCertificate],
          true,
          name,
          bundleId,
          settings.APP_STORE_APP_ID,
        ),
        api: new library.AppStoreServerAPIClient(signingKey, keyId, issuerId, bundleId, name),
        allowedEmails:
          name === SANDBOX && !settings.APP_STORE_ACCEPT_SANDBOX
            ? settings.APP_STORE_SANDBOX_ACCOUNTS
            : undefined,
      }));
    }),
  );
}

/** Any one setting of a store makes its other required settings mandatory. */
export function createBillingServices(environment: Environment): BillingServices {
  const hasSettings = (schema: z.ZodObject): boolean =>
    Object.keys(schema.shape).some((key) => environment[key]);
  return {
    storeVerifiers: {
      google: hasSettings(googlePlaySettingsSchema)
        ? createGooglePlayVerifier(environment)
        : undefined,
      apple: hasSettings(appStoreSettingsSchema) ? createAppStoreVerifier(environment) : undefined,
    },
  };
}
