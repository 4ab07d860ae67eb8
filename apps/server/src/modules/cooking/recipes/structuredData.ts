import type { SharedRecipe } from '@tarelka/core/cooking/recipes/endpoints';
import { reviewRecipeNutrition } from '@tarelka/core/cooking/recipes/nutritionReview';
import type { RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import { computeRecipeNutrition } from '@tarelka/core/cooking/recipes/recipeNutrition';
import { SafeHtml } from '../../../http/webPage';

/** Doubtful nutrition is left out, because schema.org cannot mark it as such. */
function buildNutritionInformation(content: RecipeContent): object | undefined {
  const { perServing } = computeRecipeNutrition(content);
  if (reviewRecipeNutrition(content).doubt || content.ingredients.length === 0) return undefined;
  const formatMass = (grams: number | null): string | undefined =>
    grams === null ? undefined : `${grams} g`;
  return {
    '@type': 'NutritionInformation',
    calories: `${Math.round(perServing.kcal)} kcal`,
    proteinContent: formatMass(perServing.protein),
    fatContent: formatMass(perServing.fat),
    carbohydrateContent: formatMass(perServing.carbs),
    sugarContent: formatMass(perServing.sugar),
    fiberContent: formatMass(perServing.fiber),
  };
}

/** Renders the schema.org Recipe as a JSON-LD element. */
export function renderStructuredData({ content, photoUrls }: SharedRecipe): SafeHtml {
  const json = JSON.stringify({
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name: content.title,
    inLanguage: content.language,
    image: photoUrls.length > 0 ? photoUrls : undefined,
    recipeYield: String(content.servings),
    totalTime: content.minutes ? `PT${content.minutes}M` : undefined,
    recipeCategory: content.meals,
    keywords: content.tags.join(', ') || undefined,
    recipeIngredient: content.ingredients.map(({ line }) => line),
    recipeInstructions: content.steps.map((text) => ({ '@type': 'HowToStep', text })),
    nutrition: buildNutritionInformation(content),
    isBasedOn: content.sourceUrl ?? undefined,
  });
  // A script element decodes no entities, and only "<" can end it.
  return new SafeHtml(
    `<script type="application/ld+json">${json.replaceAll('<', '\\u003c')}</script>`,
  );
}
