import { suggestFoodsTask } from '@tarelka/core/review/endpoints';
import type { ServerModule } from '../../serverModule';
import { registerAiTask } from '../ai/registerAiTask';
import { suggestFoods } from './suggestionService';
import { checkIns, weights } from './tables';

export const progressModule: ServerModule = {
  syncedTables: { weights, checkIns },
  registerRoutes(server) {
    registerAiTask(server, suggestFoodsTask, ({ input, model }) => suggestFoods(input, model), {
      isOutputEmpty: ({ items }) => items.length === 0,
    });
  },
};
