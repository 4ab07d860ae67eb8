import type { CatalogFood } from '@tarelka/core/food/catalog/catalogTypes';
import { REGIONS } from '@tarelka/core/food/catalog/vocabularyTypes';
import type { FoodUnit } from '@tarelka/core/food/foods/amount';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { z } from 'zod';
import { readDataTables } from './dataTables';
import { createListSchema, type FoodDefinition } from './foodDefinitions';
import { portionDefinitionSchema, resolvePortions } from './portions';

const rowSchema = z.object({
  ids: createListSchema(z.string().min(1)),
  region: z.enum(REGIONS),
  portions: createListSchema(portionDefinitionSchema),
});
export type RegionalPortionRow = z.infer<typeof rowSchema>;

/** Reads data/portions, grouped by food id. Throws on an id that `definitions` lacks. */
export function readRegionalPortionRows(
  definitions: readonly FoodDefinition[],
): Map<string, RegionalPortionRow[]> {
  const rows = readDataTables('portions', rowSchema).flatMap((row) =>
    row.ids.map((id) => ({ ...row, id })),
  );
  const foodIds = new Set(definitions.map(({ id }) => id));
  const unknownRow = rows.find(({ id }) => !foodIds.has(id));
  if (unknownRow) throw new Error(`portions: unknown food id "${unknownRow.id}"`);
  return groupBy(rows, ({ id }) => id);
}

/** Merges each of `rows`, whose first portion is the region's default amount, over the food's portions. */
export function resolveRegionalPortions(
  rows: readonly RegionalPortionRow[],
  { portions: basePortions }: FoodDefinition,
  inheritedUnits: readonly FoodUnit[],
): CatalogFood['regionalPortions'] {
  return Object.fromEntries(
    rows.map(({ region, portions }) => {
      const otherPortions = basePortions.filter(
        ({ key }) => !portions.some((portion) => portion.key === key),
      );
      const { units, defaultAmount } = resolvePortions(
        [...portions, ...otherPortions],
        inheritedUnits,
      );
      return [region, { units, defaultAmount }];
    }),
  );
}
