import { createImportDraft, sanitizeText } from '../../../cooking/recipeImport/importDraft';
import { RECIPE_LIMITS, sourceUrlSchema } from '../../../cooking/recipes/recipe';
import { appendTags } from '../../../cooking/recipes/recipeTags';
import type { Catalog } from '../../../food/catalog/catalogTypes';
import { formatInstant } from '../../../platform/common/dates';
import { deriveRecordId } from '../../../platform/sync/registry';
import type { SourceRecipe } from '../recipes/sourceRecipe';
import { RECIPE_WARNINGS, type TableRecord } from './importRecord';

const MAX_KEY_LENGTH = 2000;

/** A recipe has no fields for notes or for the wording of a yield, so they become last steps. */
function listNoteSteps({ title, yieldText, notes }: SourceRecipe): string[] {
  const yieldLabel = /[а-яё]/i.test(title) ? 'Выход' : 'Yield';
  return yieldText ? [`${yieldLabel}: ${yieldText}`, ...notes] : notes;
}

export function convertRecipe(
  recipe: SourceRecipe,
  userId: string,
  catalog: Catalog,
  timeMs: number,
): TableRecord<'recipes'> {
  const draft = createImportDraft(
    { recipe: { ...recipe, steps: [...recipe.steps, ...listNoteSteps(recipe)] } },
    catalog,
  );
  // Unlike the categories of a web page, these are the user's own, so each becomes a tag.
  const tags = recipe.categories
    .slice(0, RECIPE_LIMITS.tagCount)
    .map((category) => sanitizeText(category, RECIPE_LIMITS.tagLength))
    .reduce<string[]>(appendTags, [])
    .slice(0, RECIPE_LIMITS.tagCount);
  const key =
    recipe.sourceId || [recipe.title, ...recipe.ingredients.map(({ line }) => line)].join('|');
  return {
    table: 'recipes',
    id: deriveRecordId(
      userId,
      'recipes',
      `import|${recipe.source}|${sanitizeText(key, MAX_KEY_LENGTH)}`,
    ),
    scope: 'user',
    values: {
      ...draft.recipe,
      tags,
      sourceUrl: sourceUrlSchema.safeParse(recipe.sourceUrl).data ?? null,
      visibility: 'private',
      createdAt: formatInstant(timeMs),
    },
    origin: { text: draft.recipe.title },
    photoUrl: recipe.imageUrl,
    warnings: RECIPE_WARNINGS.filter((warning) => draft.warnings.includes(warning)),
  };
}
