import type { ServerModule } from '../../../serverModule';
import { pantryItems } from './tables';

export const pantryModule: ServerModule = { syncedTables: { pantryItems } };
