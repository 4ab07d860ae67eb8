import { GRAM_UNIT, type Amount } from '../foods/amount';

/** Labels give no density, so a drink counts 1 g per ml and its per-100 ml figures apply as is. */
export const LABEL_DENSITY_G_PER_ML = 1;

/** Returns `quantity` in the unit of the label: milliliters given a density, otherwise grams. */
export function createLabelAmount(quantity: number, densityGPerMl: number | null): Amount {
  return { quantity, unit: densityGPerMl ? { key: 'ml', grams: densityGPerMl } : GRAM_UNIT };
}
