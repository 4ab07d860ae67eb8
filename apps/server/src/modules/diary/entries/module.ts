import type { ServerModule } from '../../../serverModule';
import { customFoods, diaryEntries, favoriteFoods, waterLogs } from './tables';

export const diaryModule: ServerModule = {
  syncedTables: { customFoods, diaryEntries, favoriteFoods, waterLogs },
};
