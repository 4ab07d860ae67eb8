import type { ServerModule } from '../../../serverModule';
import { registerMealRoutes } from './mealRoutes';
import { phraseCorrections } from './tables';

export const captureModule: ServerModule = {
  registerRoutes: registerMealRoutes,
  syncedTables: { phraseCorrections },
};
