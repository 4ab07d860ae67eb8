import type { FoodGroup } from '../catalog/catalogTypes';

/** The 14 allergens that European labels declare, with crustaceans and molluscs as `shellfish`. */
export const ALLERGENS = [
  'peanuts',
  'treeNuts',
  'milk',
  'egg',
  'gluten',
  'soy',
  'fish',
  'shellfish',
  'sesame',
  'mustard',
  'celery',
  'lupin',
  'sulfites',
] as const satisfies (FoodGroup | 'lupin' | 'sulfites')[];
export type Allergen = (typeof ALLERGENS)[number];

/** An empty list means that the source names none, not that the product has none. */
export interface AllergenDeclaration {
  allergens: Allergen[];
  /** Declared as "may contain". */
  traces: Allergen[];
}
