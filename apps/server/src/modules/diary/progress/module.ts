import type { ServerModule } from '../../../serverModule';
import { checkIns, weights } from './tables';

export const progressModule: ServerModule = { syncedTables: { weights, checkIns } };
