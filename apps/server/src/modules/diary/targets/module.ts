import type { ServerModule } from '../../../serverModule';
import { datedTargets } from './tables';

export const targetsModule: ServerModule = { syncedTables: { datedTargets } };
