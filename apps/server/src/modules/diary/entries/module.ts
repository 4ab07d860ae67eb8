import type { ServerModule } from '../../../serverModule';
import { diaryEntries, diarySettings, savedMeals, waterLogs } from './tables';

export const entriesModule: ServerModule = {
  syncedTables: { diaryEntries, diarySettings, savedMeals, waterLogs },
};
