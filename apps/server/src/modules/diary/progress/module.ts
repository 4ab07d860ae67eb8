import { suggestFoodsTask } from '@tarelka/core/cooking/suggestions/endpoints';
import type { ServerModule } from '../../../serverModule';
import { registerAiTask } from '../../account/ai/registerAiTask';
import { suggestFoods } from '../../cooking/suggestions/suggestionService';
import { checkIns, weights } from './tables';

export const progressModule: ServerModule = {
  syncedTables: { weights, checkIns },
  registerRoutes(server) {
    registerAiTask(server, suggestFoodsTask, ({ input, model }) => suggestFoods(input, model), {
      isOutputEmpty: ({ items }) => items.length === 0,
    });
  },
};
