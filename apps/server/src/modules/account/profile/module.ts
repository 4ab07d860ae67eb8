import type { ServerModule } from '../../../serverModule';
import { datedTargets, profiles } from './tables';

export const profileModule: ServerModule = { syncedTables: { profiles, datedTargets } };
