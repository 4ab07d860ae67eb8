import type { CatalogRecord } from '@tarelka/core/food/catalog/catalogFile';
import { FOOD_GROUPS, type FoodKind } from '@tarelka/core/food/catalog/catalogTypes';
import { z } from 'zod';
import { readDataTables } from './dataTables';
import { createListSchema } from './foodDefinitions';

const rowSchema = z.object({
  id: z.string().min(1),
  names: createListSchema(z.string().min(1)),
  members: z.string().regex(/^[a-z0-9*@ -]+$/),
  groups: createListSchema(z.enum(FOOD_GROUPS)),
  varieties: createListSchema(z.string().min(1)),
});

/** Compiles data/taxonomy. Throws when a member matches no everyday food or earlier kind. */
export function compileTaxonomy(records: readonly CatalogRecord[]): FoodKind[] {
  const everydayIds = records.flatMap(({ food }) => (food.kind === 'everyday' ? food.id : []));
  const foodIdsByKindId = new Map<string, string[]>();

  function listMatchingIds(pattern: string): string[] {
    if (pattern.startsWith('@')) return foodIdsByKindId.get(pattern.slice(1)) ?? [];
    const expression = new RegExp(`^${pattern.replaceAll('*', '.*')}$`);
    return everydayIds.filter((id) => expression.test(id));
  }

  return readDataTables('taxonomy', rowSchema).map(({ id, members, ...kind }) => {
    const foodIds = new Set<string>();
    for (const member of members.split(' ')) {
      const isRemoval = member.startsWith('-');
      const matchingIds = listMatchingIds(isRemoval ? member.slice(1) : member);
      if (matchingIds.length === 0)
        throw new Error(`taxonomy kind "${id}": member "${member}" matches no food`);
      for (const foodId of matchingIds) foodIds[isRemoval ? 'delete' : 'add'](foodId);
    }
    foodIdsByKindId.set(id, [...foodIds]);
    return { ...kind, foodIds: [...foodIds] };
  });
}
