import { createTermPredicate } from '../text/terms';
import words from './words.json' with { type: 'json' };

const { cookingMethods, neutralModifiers, variantModifiers } = words;

export const isCookingMethod = createTermPredicate(...cookingMethods);
/** Modifiers that leave a food's nutrients unchanged. */
export const isNeutralModifier = createTermPredicate(...neutralModifiers);
/** Modifiers that change a food's nutrients but cannot name a food by themselves. */
export const isVariantModifier = createTermPredicate(...cookingMethods, ...variantModifiers);
