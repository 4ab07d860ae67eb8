import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { createAvoidMatcher } from '@tarelka/core/cooking/household/avoidMatcher';
import { MAX_TERM_COUNT } from '@tarelka/core/cooking/household/foodTerms';
import { PEOPLE_RANGE } from '@tarelka/core/cooking/household/settings';
import { lightenRecipeTask, translateRecipeTask } from '@tarelka/core/cooking/recipes/endpoints';
import {
  applyLighteningReview,
  proposeLighterChanges,
  type LighteningOptions,
} from '@tarelka/core/cooking/recipes/lightenRecipe';
import {
  lighteningModelTask,
  translationModelTask,
} from '@tarelka/core/cooking/recipes/modelTasks';
import {
  applyTranslation,
  extractRecipeText,
} from '@tarelka/core/cooking/recipes/recipeTranslation';
import { ApiError } from '@tarelka/core/platform/api/errors';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../../serverModule';
import { registerAiTask } from '../../account/ai/registerAiTask';
import { listRecords } from '../../platform/sync/serverRecords';

/** The united lists of a full household. Sync accepts more, and each term scans the catalog. */
const MAX_AVOID_LIST_LENGTH = PEOPLE_RANGE.max * MAX_TERM_COUNT;

async function loadLighteningOptions(
  context: ServerContext,
  householdId: string,
): Promise<LighteningOptions> {
  const preferences = await listRecords(context.database, context, 'foodPreferences', householdId);
  const avoidList = preferences.flatMap(({ values }) =>
    values.kind === 'avoid' ? values.term : [],
  );
  if (avoidList.length > MAX_AVOID_LIST_LENGTH)
    throw new ApiError(422, 'too_many_terms', `avoid list exceeds ${MAX_AVOID_LIST_LENGTH} terms`);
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
    { shouldRefund: ({ changes }) => changes.length === 0 },
  );
}
