import type { ServerModule } from '../../serverModule';
import { registerAdminView } from './adminView';

export const moderationModule: ServerModule = {
  async registerRoutes(server) {
    await server.register(registerAdminView);
  },
};
