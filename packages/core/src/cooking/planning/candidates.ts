import type { Catalog } from '../../food/catalog/catalogTypes';
import type { Recipe } from '../recipes/recipe';
import { findPurchasedFood, isDefaultStaple, isPerishable } from '../shopping/products';
import { hasTrait } from './recipeTraits';

const PROTEIN_GROUPS = ['pork', 'beef', 'poultry', 'fish', 'shellfish', 'egg'] as const;
/** Sources of protein that no group identifies, with the ids of their foods. */
const OTHER_PROTEINS = [
  ['legumes', /(?<!green-)beans|lentils|chickpeas|split-peas/],
  ['milk', /^milk$/],
] as const;
const POTATO_ID = 'potato-raw';
/** A smaller amount per serving is a seasoning, and does not make a dish a liked one. */
const MIN_MAIN_INGREDIENT_GRAMS = 15;
/** Stands in for the side of a main dish until one is chosen. */
const TYPICAL_SIDE = { kcal: 190, proteinG: 5 };

/** The features of a recipe that the search scores. They do not depend on the household. */
export interface Candidate {
  recipe: Recipe;
  servingKcal: number;
  servingProteinG: number;
  /** The distinct things to buy, without staples. */
  products: CandidateProduct[];
  mainFoodIds: string[];
  proteinGroup: (typeof PROTEIN_GROUPS)[number] | (typeof OTHER_PROTEINS)[number][0] | null;
  /** The grain, pasta or potato on which the dish is based. */
  starch: CandidateProduct | null;
  isSoup: boolean;
  needsSide: boolean;
}

/** One object per purchased food, so that products compare by identity. */
export interface CandidateProduct {
  key: string;
  isPerishable: boolean;
}

interface FoodFeatures extends Pick<Candidate, 'proteinGroup' | 'starch'> {
  product: CandidateProduct | null;
}

const candidatesByRecipe = new WeakMap<Recipe, Candidate>();
const featuresByKey = new Map<string, FoodFeatures>();
const productsByKey = new Map<string, CandidateProduct>();

/** `foodKey` is a food id, or the line of an unmatched ingredient. */
function computeFoodFeatures(foodKey: string, catalog: Catalog): FoodFeatures {
  const purchasedFood = findPurchasedFood(foodKey, catalog);
  const key = purchasedFood?.id ?? foodKey;
  const product = productsByKey.get(key) ?? { key, isPerishable: isPerishable(purchasedFood) };
  productsByKey.set(key, product);
  const groups = catalog.getFood(foodKey)?.groups;
  const isStarch = purchasedFood?.aisle === 'grains' || key === POTATO_ID;
  const features: FoodFeatures = {
    product: isDefaultStaple(key) ? null : product,
    starch: isStarch ? product : null,
    proteinGroup:
      PROTEIN_GROUPS.find((group) => groups?.includes(group)) ??
      OTHER_PROTEINS.find(([, pattern]) => pattern.test(key))?.[0] ??
      null,
  };
  featuresByKey.set(foodKey, features);
  return features;
}

function createCandidate(recipe: Recipe, catalog: Catalog): Candidate {
  const needsSide = hasTrait(recipe, 'needsSide');
  const candidate: Candidate = {
    recipe,
    servingKcal: needsSide ? TYPICAL_SIDE.kcal : 0,
    servingProteinG: needsSide ? TYPICAL_SIDE.proteinG : 0,
    products: [],
    mainFoodIds: [],
    proteinGroup: null,
    starch: null,
    isSoup: hasTrait(recipe, 'soup'),
    needsSide,
  };
  for (const { food, line, grams } of recipe.ingredients) {
    const foodKey = food?.id ?? line;
    const { product, proteinGroup, starch } =
      featuresByKey.get(foodKey) ?? computeFoodFeatures(foodKey, catalog);
    if (product && !candidate.products.includes(product)) candidate.products.push(product);
    if (!food || !grams) continue;
    const servingGrams = grams / recipe.servings;
    candidate.servingKcal += (food.per100g.kcal * servingGrams) / 100;
    candidate.servingProteinG += ((food.per100g.protein ?? 0) * servingGrams) / 100;
    if (servingGrams < MIN_MAIN_INGREDIENT_GRAMS) continue;
    candidate.mainFoodIds.push(food.id);
    candidate.proteinGroup ??= proteinGroup;
    candidate.starch ??= starch;
  }
  candidatesByRecipe.set(recipe, candidate);
  return candidate;
}

export function getCandidate(recipe: Recipe, catalog: Catalog): Candidate {
  return candidatesByRecipe.get(recipe) ?? createCandidate(recipe, catalog);
}
