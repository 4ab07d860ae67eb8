import type { ServerModule } from '../../../serverModule';
import { profiles } from './tables';

export const profileModule: ServerModule = { syncedTables: { profiles } };
