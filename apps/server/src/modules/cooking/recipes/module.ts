import type { ServerModule } from '../../../serverModule';
import { registerRecipeAiTasks } from './aiRoutes';
import { registerLinkRoutes } from './linkRoutes';
import { recipes } from './tables';

export const recipesModule: ServerModule = {
  syncedTables: { recipes },
  registerRoutes(server) {
    registerLinkRoutes(server);
    registerRecipeAiTasks(server);
  },
};
