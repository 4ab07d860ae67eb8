import type { ServerModule } from '../../serverModule';
import { recipes } from './tables';

export const recipesModule: ServerModule = { syncedTables: { recipes } };
