import { suggestFoodsTask } from '@tarelka/core/cooking/suggestions/endpoints';
import type { ServerModule } from '../../../serverModule';
import { registerAiTask } from '../../account/ai/registerAiTask';
import { suggestFoods } from './suggestionService';

export const suggestionsModule: ServerModule = {
  registerRoutes(server) {
    registerAiTask(server, suggestFoodsTask, ({ input, model }) => suggestFoods(input, model), {
      shouldRefund: ({ items }) => items.length === 0,
    });
  },
};
