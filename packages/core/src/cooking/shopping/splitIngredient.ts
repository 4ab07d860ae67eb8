import type { Catalog } from '../../food/catalog/catalogTypes';
import { listNameStems, listStems } from '../household/foodNameIndex';
import { matchIngredientLine } from '../recipes/ingredientLines';
import type { RecipeIngredient } from '../recipes/recipe';
import { detectTextLanguage } from './identifyProduct';
import { MAX_LINE_PRODUCT_COUNT } from './shoppingRecords';

const NOTE_PATTERN = /\([^()]*\)|,(?!\d| \d).*/g;
const CONJUNCTION_PATTERN = /,? (?:and|и|&|\+) |, (?=\d)/i;

function isCompoundName({ food }: RecipeIngredient, head: string, catalog: Catalog): boolean {
  const catalogFood = catalog.getFood(food?.id ?? '');
  const text = listStems(head.replace('&', 'and')).join(' ');
  return (catalogFood ? listNameStems(catalogFood) : []).some(
    (stems) => (stems.includes('and') || stems.includes('и')) && text.includes(stems.join(' ')),
  );
}

/** Splits a line that lists several foods, each with an amount or all without: "1 carrot and 1 parsnip". */
export function splitIngredient(
  ingredient: RecipeIngredient,
  catalog: Catalog,
): RecipeIngredient[] {
  const head = ingredient.line.replace(NOTE_PATTERN, '');
  const texts = head.split(CONJUNCTION_PATTERN);
  if (texts.length === 1 || texts.length > MAX_LINE_PRODUCT_COUNT) return [ingredient];
  if (isCompoundName(ingredient, head, catalog)) return [ingredient];
  const options = { catalog, language: detectTextLanguage(head) };
  const parts = texts.map((text) => matchIngredientLine(text, options));
  const isEnumeration =
    new Set(parts.map(({ food }) => food?.id)).size === parts.length &&
    new Set(parts.map(({ quantity }) => quantity === null)).size === 1 &&
    parts.every(({ food }) => food !== null);
  return isEnumeration ? parts : [ingredient];
}
