import type { Food } from './food';

/** True for a branded catalog food, whose nutrients are typical values and not those of a label. */
export function hasTypicalValues(food: Food): boolean {
  return 'kind' in food && food.kind === 'branded';
}
