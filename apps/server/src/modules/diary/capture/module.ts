import type { ServerModule } from '../../../serverModule';
import { registerMealRoutes } from './mealRoutes';

export const captureModule: ServerModule = { registerRoutes: registerMealRoutes };
