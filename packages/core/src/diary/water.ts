/** The amount that one tap logs. */
export const GLASS_ML = 250;
export const WATER_RANGE_ML = { min: 1, max: 5000 };
