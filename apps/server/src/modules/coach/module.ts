import type { ServerModule } from '../../serverModule';
import { coachItems } from './tables';

export const coachModule: ServerModule = { syncedTables: { coachItems } };
