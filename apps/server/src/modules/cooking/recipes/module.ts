import type { ServerModule } from '../../../serverModule';
import { registerRecipeAiTasks } from './aiRoutes';
import { linkRevocationEntry } from './linkRepository';
import { registerLinkRoutes } from './linkRoutes';
import { recipes } from './tables';

export const recipesModule: ServerModule = {
  syncedTables: { recipes },
  registerRoutes(server) {
    registerLinkRoutes(server);
    registerRecipeAiTasks(server);
  },
  journalEntryTypes: [linkRevocationEntry],
};
