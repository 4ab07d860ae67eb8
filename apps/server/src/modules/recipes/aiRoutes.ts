import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { createAvoidMatcher } from '@tarelka/core/household/avoidMatcher';
import { lightenRecipeTask, translateRecipeTask } from '@tarelka/core/recipes/endpoints';
import {
  applyLighteningReview,
  proposeLighterChanges,
  type LighteningOptions,
} from '@tarelka/core/recipes/lightenRecipe';
import { lighteningModelTask, translationModelTask } from '@tarelka/core/recipes/modelTasks';
import { applyTranslation, extractRecipeText } from '@tarelka/core/recipes/recipeTranslation';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../serverModule';
import { registerAiTask } from '../ai/registerAiTask';
import { listRecords } from '../sync/serverRecords';

async function loadLighteningOptions(
  context: ServerContext,
  householdId: string,
): Promise<LighteningOptions> {
  const preferences = await listRecords(context.database, context, 'foodPreferences', householdId);
  const avoidList = preferences.flatMap(({ values }) =>
    values.kind === 'avoid' ? values.term : [],
  );
  const catalog = loadCatalog();
  return { catalog, isFoodAvoided: createAvoidMatcher(avoidList, catalog).isFoodAvoided };
}

export function registerRecipeAiTasks(server: FastifyInstance): void {
  registerAiTask(server, translateRecipeTask, async ({ input: { recipe, language }, model }) => {
    const translated = await model.runTask(translationModelTask, {
      text: extractRecipeText(recipe),
      language,
    });
    return applyTranslation(recipe, translated, language);
  });

  registerAiTask(
    server,
    lightenRecipeTask,
    async ({ input: { recipe }, user, model }) => {
      const options = await loadLighteningOptions(server.context, user.householdId);
      const changes = proposeLighterChanges(recipe, options);
      const review = await model.runOptionalTask(lighteningModelTask, { recipe, changes });
      return {
        changes: review ? applyLighteningReview(recipe, changes, review, options) : changes,
      };
    },
    { isOutputEmpty: ({ changes }) => changes.length === 0 },
  );
}
