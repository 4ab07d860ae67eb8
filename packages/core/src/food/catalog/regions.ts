import type { CatalogFood, FoodSearchOptions } from './catalogTypes';
import type { Region } from './vocabularyTypes';

const BRITISH_COUNTRY = /^(GB|IE|AU|NZ|ZA)$/i;
const CIS_COUNTRY = /^(RU|BY|KZ|KG|UZ|TJ|AM|AZ|MD)$/i;

/** Maps the ISO country code `region`, or else `language`, to one of the catalog's regions. */
export function selectRegion({
  region,
  language,
}: Pick<FoodSearchOptions, 'region' | 'language'>): Region {
  if (BRITISH_COUNTRY.test(region ?? '')) return 'GB';
  return CIS_COUNTRY.test(region ?? '') || (language === 'ru' && region !== 'US') ? 'RU' : 'US';
}

/** Returns `food` with the units and default amount that it has in `region`. */
export function applyRegionalPortions<RegionalFood extends Partial<CatalogFood>>(
  food: RegionalFood,
  region: Region,
): RegionalFood {
  const portions = food.regionalPortions?.[region];
  return portions ? { ...food, ...portions } : food;
}
