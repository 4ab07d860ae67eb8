import type { Clock } from '@tarelka/core/platform/common/clock';
import { openDatabase, type DatabasePool } from './database/connection';
import { createAiServices, type AiServices } from './modules/account/ai/services';
import { createSmtpMailer, type Mailer } from './modules/account/auth/mailer';
import { createBillingServices, type BillingServices } from './modules/account/billing/services';
import {
  createRecipeImportServices,
  type RecipeImportServices,
} from './modules/cooking/recipeImport/services';
import { createMediaServices, type MediaServices } from './modules/platform/media/services';
import { parseSettings, settingsSchema, type Environment, type Settings } from './settings';

/** Everything with an effect outside the process; an entry point hands it to `buildServer`. */
export interface ServerServices
  extends AiServices, BillingServices, MediaServices, RecipeImportServices {
  settings: Settings;
  database: DatabasePool;
  clock: Clock;
  mailer: Mailer;
}

/** Builds the real services from `environment` and migrates the database. */
export async function createServices(environment: Environment): Promise<ServerServices> {
  const settings = parseSettings(settingsSchema, environment);
  return {
    settings,
    clock: { getTime: Date.now },
    mailer: createSmtpMailer(settings),
    ...createAiServices(environment),
    ...createBillingServices(environment),
    ...createMediaServices(settings),
    ...createRecipeImportServices(),
    database: await openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE),
  };
}
