import type { ServerModule } from '../../../serverModule';
import { customFoods, favoriteFoods } from './tables';

export const foodsModule: ServerModule = { syncedTables: { customFoods, favoriteFoods } };
