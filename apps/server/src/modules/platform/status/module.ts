import { defineEndpoint } from '@tarelka/core/platform/api/endpoint';
import { z } from 'zod';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';

const healthEndpoint = defineEndpoint({
  method: 'GET',
  path: '/healthz',
  summary: 'Check that the server reaches its database',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});

export const statusModule: ServerModule = {
  registerRoutes(server, context) {
    registerEndpoint(server, healthEndpoint, async () => {
      await context.database.$client.query('select 1');
      return { status: 'ok' as const };
    });
    server.get('/openapi.json', { config: { access: 'public' } }, () => server.swagger());
  },
};
