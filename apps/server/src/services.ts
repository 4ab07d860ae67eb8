import { syncRegistry } from '@tarelka/core/shell/syncRegistry/syncRegistry';
import { openDatabase } from './database/connection';
import { createAiServices, type AiServices } from './modules/account/ai/services';
import { createSmtpMailer, type Mailer } from './modules/account/auth/mailer';
import { createBillingServices, type BillingServices } from './modules/account/billing/services';
import {
  createRecipeImportServices,
  type RecipeImportServices,
} from './modules/cooking/recipeImport/services';
import { createLabelServices, type LabelServices } from './modules/food/labels/services';
import { createMediaServices, type MediaServices } from './modules/platform/media/services';
import type { ServerServices } from './serverModule';
import { parseSettings, settingsSchema, type Environment } from './settings';

declare module './serverModule' {
  interface ServerServices
    extends AiServices, BillingServices, LabelServices, MediaServices, RecipeImportServices {
    mailer: Mailer;
  }
}

/** Builds the real services from `environment` and migrates the database. */
export async function createServices(environment: Environment): Promise<ServerServices> {
  const settings = parseSettings(settingsSchema, environment);
  return {
    settings,
    syncRegistry,
    clock: { getTime: Date.now },
    mailer: createSmtpMailer(settings),
    ...createAiServices(environment),
    ...createBillingServices(environment),
    ...(await createMediaServices(environment)),
    ...createLabelServices(),
    ...createRecipeImportServices(),
    database: await openDatabase(settings.DATABASE_URL, {
      size: settings.DATABASE_POOL_SIZE,
      statementTimeoutMs: settings.STATEMENT_TIMEOUT_MS,
    }),
  };
}
