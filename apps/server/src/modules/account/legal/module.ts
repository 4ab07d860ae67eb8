import { getOperatorEndpoint } from '@tarelka/core/account/legal/endpoints';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { registerLegalPages } from './pages';

export const legalModule: ServerModule = {
  registerRoutes(server, { settings }) {
    const operator = {
      name: settings.OPERATOR_NAME ?? null,
      contactEmail: settings.CONTACT_EMAIL ?? null,
    };
    registerEndpoint(server, getOperatorEndpoint, async () => operator);
    registerLegalPages(server, operator);
  },
};
