import { importRecipeTask } from '@tarelka/core/cooking/recipeImport/endpoints';
import type { ServerModule } from '../../../serverModule';
import { registerAiTask } from '../../account/ai/registerAiTask';
import { RecipeImportService } from './RecipeImportService';

export const recipeImportModule: ServerModule = {
  registerRoutes(server, context) {
    const service = new RecipeImportService(context);
    server.addHook('onClose', async () => service.stopWorkers());
    registerAiTask(server, importRecipeTask, (call) => service.importRecipe(call));
  },
};
