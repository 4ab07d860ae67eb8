import type { UnitSystem } from '../../account/profile/profile';

/** The amount that one tap logs: 250 ml or 8 fl oz. */
export const GLASS_ML: Record<UnitSystem, number> = { metric: 250, imperial: 237 };
export const WATER_RANGE_ML = { min: 1, max: 5000 };
