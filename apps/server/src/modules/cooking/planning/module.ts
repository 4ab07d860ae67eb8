import type { ServerModule } from '../../../serverModule';
import { planGenerations, planSlots, planWeeks } from './tables';

export const planningModule: ServerModule = {
  syncedTables: { planWeeks, planSlots, planGenerations },
};
