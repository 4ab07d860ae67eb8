import type { Meal } from '../../diary/entries/meals';
import type { Catalog } from '../../food/catalog/catalogTypes';
import { buildIndexText, createTermMatchers } from '../../food/catalog/nameSearch';
import { sumBy } from '../../platform/common/numbers';
import type { Recipe, SavedCollection } from './recipe';
import { hasTag } from './recipeTags';

export interface RecipeFilter {
  collection: SavedCollection | null;
  meal: Meal | null;
  /** A recipe must have all of them. */
  tags: readonly string[];
}

const TITLE_SCORE = 4;
const TAG_SCORE = 2;
const INGREDIENT_SCORE = 1;

export function filterRecipes(recipes: readonly Recipe[], filter: RecipeFilter): Recipe[] {
  return recipes.filter(
    (recipe) =>
      (filter.collection === null || recipe.collection === filter.collection) &&
      (filter.meal === null || recipe.meals.includes(filter.meal)) &&
      filter.tags.every((tag) => hasTag(recipe.tags, tag)),
  );
}

function memoizeByKey(compute: (key: string) => string): (key: string) => string {
  const results = new Map<string, string>();
  return (key) => {
    const result = results.get(key) ?? compute(key);
    results.set(key, result);
    return result;
  };
}

/**
 * Returns a search over titles, tags and ingredients. Every query word must be the start of a word
 * or another form of it; an ingredient is also found by the synonyms of its food in `catalog`.
 * Title matches come first. The index is built by the first non-empty query.
 */
export function createRecipeSearch(
  recipes: readonly Recipe[],
  catalog: Catalog | null,
): (query: string) => readonly Recipe[] {
  const indexWord = memoizeByKey(buildIndexText);
  const indexText = memoizeByKey((text) => text.split(' ').map(indexWord).join(''));
  const indexFood = memoizeByKey((id) => {
    const food = catalog?.getFood(id);
    return food
      ? indexText([food.name.en, food.name.ru, ...food.synonyms.en, ...food.synonyms.ru].join(' '))
      : '';
  });
  let documents: { recipe: Recipe; title: string; tags: string; ingredients: string }[] | undefined;

  return (query) => {
    const terms = createTermMatchers(query);
    if (terms.length === 0) return recipes;
    documents ??= recipes.map((recipe) => ({
      recipe,
      title: indexText(recipe.name.en) + indexText(recipe.name.ru),
      tags: recipe.tags.map(indexText).join(''),
      ingredients: recipe.ingredients
        .map(({ line, food }) => indexText(line) + (food ? indexFood(food.id) : ''))
        .join(''),
    }));
    return documents
      .map(({ recipe, title, tags, ingredients }) => ({
        recipe,
        score: sumBy(terms, (hasTerm) => {
          if (hasTerm(title)) return TITLE_SCORE;
          if (hasTerm(tags)) return TAG_SCORE;
          return hasTerm(ingredients) ? INGREDIENT_SCORE : -Infinity;
        }),
      }))
      .filter(({ score }) => score > 0)
      .sort((first, second) => second.score - first.score)
      .map(({ recipe }) => recipe);
  };
}
