import type { ServerModule } from '../../../serverModule';
import { datedTargets, targetChanges, trackedNutrients } from './tables';

export const targetsModule: ServerModule = {
  syncedTables: { targetChanges, datedTargets, trackedNutrients },
};
