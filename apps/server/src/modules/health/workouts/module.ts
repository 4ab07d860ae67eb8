import type { ServerModule } from '../../../serverModule';
import { activities, customWorkouts } from './tables';

export const workoutsModule: ServerModule = { syncedTables: { activities, customWorkouts } };
