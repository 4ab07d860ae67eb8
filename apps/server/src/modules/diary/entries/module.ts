import type { ServerModule } from '../../../serverModule';
import { diaryEntries, waterLogs } from './tables';

export const entriesModule: ServerModule = { syncedTables: { diaryEntries, waterLogs } };
