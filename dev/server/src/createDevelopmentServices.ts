import type { ServerServices } from '@tarelka/server/serverModule';
import { createServices } from '@tarelka/server/services';
import type { Environment } from '@tarelka/server/settings';
import { createAiOverrides } from './overrides/ai';
import { createBillingOverrides } from './overrides/billing';
import { createLabelOverrides } from './overrides/labels';
import { createRecipeImportOverrides } from './overrides/recipeImport';

const DEFAULT_ENVIRONMENT = {
  MAIL_FROM: 'Tarelka <hello@tarelka.test>',
  SECRET_KEY: 'development-secret-key-not-for-production',
  LOG_LEVEL: 'warn',
};

/** The real services with the stand-ins for the model server and the app stores. */
export async function createDevelopmentServices(environment: Environment): Promise<ServerServices> {
  const services = await createServices({ ...DEFAULT_ENVIRONMENT, ...environment });
  return {
    ...services,
    ...createAiOverrides(services),
    ...createLabelOverrides(),
    ...createRecipeImportOverrides(),
    ...createBillingOverrides(services),
  };
}
