import type { ServerModule } from '../../../serverModule';
import { planGenerations, planSlots, planWeeks, servedMeals } from './tables';

export const planningModule: ServerModule = {
  syncedTables: { planWeeks, planSlots, planGenerations, servedMeals },
};
