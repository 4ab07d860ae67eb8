import type { NutrientKey } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { roundTo, sumBy } from '@tarelka/core/platform/common/numbers';
import { z } from 'zod';
import { readDataTables } from './dataTables';

/** Water, protein, fat, ash and carbohydrate in ABBREV.txt; with alcohol they total 100 g. */
const PROXIMATE_FIELDS = [2, 4, 5, 6, 7];
const ALCOHOL_SOURCE_PATTERN =
  /^(alcoholic bev|beverages?, (wine|malt liquor|amber)|malt beverage|vanilla extract)/i;
const CAFFEINE_SOURCE_PATTERN =
  /caffe|coffee|espresso|cappuccino|latte|mocha|\btea\b|cola\b|energy|chocolate|choc\b|cocoa|cacao|fudge|brownie/i;

const caffeineRows = readDataTables(
  'caffeine',
  z.object({ ndbNumber: z.string(), mg: z.coerce.number().min(0), food: z.string() }),
);
const caffeineByNdbNumber = new Map(caffeineRows.map(({ ndbNumber, mg }) => [ndbNumber, mg]));

/** ABBREV.txt lists neither alcohol nor caffeine. A possible source of caffeine without a row stays unknown. */
export function deriveUnlistedNutrients(
  ndbNumber: string,
  description: string,
  fields: readonly string[],
): Partial<Record<NutrientKey, number>> {
  const remainingGrams = 100 - sumBy(PROXIMATE_FIELDS, (index) => Number(fields[index]));
  return {
    alcohol: ALCOHOL_SOURCE_PATTERN.test(description) ? Math.max(0, roundTo(remainingGrams, 1)) : 0,
    caffeine:
      caffeineByNdbNumber.get(ndbNumber) ??
      (CAFFEINE_SOURCE_PATTERN.test(description) ? undefined : 0),
  };
}
