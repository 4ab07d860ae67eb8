import type { SharedRecipe } from '@tarelka/core/cooking/recipes/endpoints';
import { listIngredientSections } from '@tarelka/core/cooking/recipes/ingredientSections';
import { reviewRecipeNutrition } from '@tarelka/core/cooking/recipes/nutritionReview';
import type { RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import { computeRecipeNutrition } from '@tarelka/core/cooking/recipes/recipeNutrition';
import { orderMacros } from '@tarelka/core/food/nutrition/macroOrder';
import { MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import { buildAppLink } from '@tarelka/core/platform/api/links';
import type { Language } from '@tarelka/core/platform/common/language';
import { renderHtml, type SafeHtml, type sendWebPage } from '../../../http/webPage';
import { renderStructuredData } from './structuredData';

type WebPage = Parameters<typeof sendWebPage>[1];

const MESSAGES = {
  en: {
    open: 'Open in Tarelka',
    servings: 'Servings',
    minutes: 'min',
    kcal: 'kcal per serving',
    grams: 'g',
    protein: 'Protein',
    carbs: 'Carbs',
    fat: 'Fat',
    partial: 'Partial: some ingredients aren’t counted.',
    estimate: 'A rough estimate: check the servings and amounts.',
    ingredients: 'Ingredients',
    steps: 'Steps',
    source: 'Source',
    unavailableTitle: 'This link no longer works',
    unavailable: 'The recipe was deleted or its link was turned off. Ask the sender for a new one.',
  },
  ru: {
    open: 'Открыть в Tarelka',
    servings: 'Порций',
    minutes: 'мин',
    kcal: 'ккал в порции',
    grams: 'г',
    protein: 'Белки',
    carbs: 'Углеводы',
    fat: 'Жиры',
    partial: 'Неполный расчёт: учтены не все ингредиенты.',
    estimate: 'Примерный расчёт: проверьте число порций и количества.',
    ingredients: 'Ингредиенты',
    steps: 'Приготовление',
    source: 'Источник',
    unavailableTitle: 'Эта ссылка больше не работает',
    unavailable: 'Рецепт удалили или ссылку отключили. Попросите у отправителя новую.',
  },
};

function renderNutrition(content: RecipeContent): SafeHtml | null {
  const { language } = content;
  const messages = MESSAGES[language];
  const { perServing, unmatchedCount } = computeRecipeNutrition(content);
  if (unmatchedCount === content.ingredients.length) return null;
  const note =
    unmatchedCount > 0
      ? messages.partial
      : reviewRecipeNutrition(content).doubt && messages.estimate;
  const macros = orderMacros(MACRO_KEYS, language).flatMap((key) => {
    const grams = perServing[key];
    return grams === null
      ? []
      : `${messages[key]}\u00a0${grams.toLocaleString(language)}\u00a0${messages.grams}`;
  });
  return renderHtml`<div class="card"><strong>${Math.round(perServing.kcal)} ${messages.kcal}</strong>
<div class="secondary">${macros.join(' · ')}</div>
${note ? renderHtml`<div class="secondary">${note}</div>` : null}</div>`;
}

function renderIngredients({ ingredients, language }: RecipeContent): SafeHtml | null {
  const sections = listIngredientSections(ingredients).map(
    ({ heading, members }) =>
      renderHtml`${heading && renderHtml`<h3>${heading}</h3>`}<ul>${members.map(({ line }) => renderHtml`<li>${line}</li>`)}</ul>`,
  );
  return sections.length > 0
    ? renderHtml`<h2>${MESSAGES[language].ingredients}</h2>${sections}`
    : null;
}

/** The page is in the language of the recipe. */
export function renderRecipePage(sharedRecipe: SharedRecipe, code: string): WebPage {
  const { content, photoUrls } = sharedRecipe;
  const { title, language, servings, minutes, steps, sourceUrl } = content;
  const messages = MESSAGES[language];
  const summary = [`${messages.servings}: ${servings}`, minutes && `${minutes} ${messages.minutes}`]
    .filter(Boolean)
    .join(' · ');
  const photos = photoUrls.map((url) => renderHtml`<img src="${url}" alt="">`);
  return {
    language,
    title,
    head: renderHtml`<meta property="og:title" content="${title}"><meta property="og:description" content="${summary}">
${photoUrls.map((url) => renderHtml`<meta property="og:image" content="${url}">`)}${renderStructuredData(sharedRecipe)}`,
    body: renderHtml`<h1>${title}</h1><p class="secondary">${summary}</p>${photos.slice(0, 1)}${renderNutrition(content)}
<a class="button" href="${buildAppLink('recipe', code)}">${messages.open}</a>${renderIngredients(content)}
${steps.length > 0 ? renderHtml`<h2>${messages.steps}</h2><ol>${steps.map((step) => renderHtml`<li><p>${step}</p></li>`)}</ol>` : null}
${photos.slice(1)}${sourceUrl && renderHtml`<p class="secondary">${messages.source}: <a href="${sourceUrl}" rel="nofollow ugc noreferrer">${sourceUrl}</a></p>`}`,
  };
}

export function renderUnavailablePage(language: Language): WebPage {
  const { unavailableTitle, unavailable } = MESSAGES[language];
  return {
    language,
    title: unavailableTitle,
    body: renderHtml`<h1>${unavailableTitle}</h1><p>${unavailable}</p>`,
  };
}
