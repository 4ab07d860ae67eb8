import type { EatenPart } from '../recipe';
import { inferEvaporatedPart } from './alcohol';
import { inferDrainedPart } from './boilingWater';
import { inferCoatingPart } from './coating';
import { inferFryingPart } from './fryingOil';
import type { IngredientUse, RecipeMethod } from './ingredientUse';
import { inferMarinadePart } from './marinade';
import { inferEdiblePart } from './refuse';
import { inferRenderedPart } from './renderedFat';
import { inferStrainedPart } from './strainedSolids';

const RULES = [
  inferFryingPart,
  inferStrainedPart,
  inferEdiblePart,
  inferRenderedPart,
  inferDrainedPart,
  inferCoatingPart,
  inferMarinadePart,
  inferEvaporatedPart,
];

/** Returns the part of `use` that is eaten, or null when all of it is. */
export function inferEatenPart(use: IngredientUse, method: RecipeMethod): EatenPart | null {
  if (use.grams === 0) return inferFryingPart(use, method);
  for (const inferPart of RULES) {
    const part = inferPart(use, method);
    if (!part || part.share >= 1) continue;
    const fatShare = part.reason === 'refuse' && inferRenderedPart(use, method)?.share;
    return { ...part, share: Number(part.share.toPrecision(2)), ...(fatShare && { fatShare }) };
  }
  return null;
}
