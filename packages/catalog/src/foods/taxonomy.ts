import {
  FOOD_GROUPS,
  type Taxonomy,
  type TaxonomyName,
} from '@tarelka/core/food/catalog/catalogTypes';
import { stemWord, tokenizeText } from '@tarelka/core/food/catalog/tokenizer';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { z } from 'zod';
import { readDataTables } from './dataTables';
import { createListSchema, type FoodDefinition } from './foodDefinitions';

const namesSchema = createListSchema(z.string().min(1));
const membersSchema = z.string().regex(/^[a-z0-9*@! -]*$/);
const groupsSchema = createListSchema(z.enum(FOOD_GROUPS));

const kindSchema = z.object({
  id: z.string().min(1),
  names: namesSchema,
  members: membersSchema,
  groups: groupsSchema,
});
const ingredientSchema = z.object({
  names: namesSchema,
  foods: membersSchema,
  groups: groupsSchema,
});
const componentSchema = z.object({ foods: membersSchema, components: membersSchema });
const varietyNamesSchema = namesSchema.pipe(z.tuple([z.string()], z.string()));
const varietySchema = z.object({
  id: z.string().min(1),
  en: varietyNamesSchema,
  ru: varietyNamesSchema,
});

function listStems(name: string): string[] {
  return tokenizeText(name).map(stemWord);
}

/** Expands "{red, gray} mullet" to "red mullet" and "gray mullet". */
function expandBraces(name: string): string[] {
  const [braces, options] = /\{([^}]*)\}/.exec(name) ?? [];
  return braces && options
    ? options.split(', ').flatMap((option) => expandBraces(name.replace(braces, option)))
    : [name];
}

function compileName(name: string): Pick<TaxonomyName, 'stems' | 'misleadingStems'>[] {
  const stems = listStems(name);
  const bracketedText = name.match(/\[.*?\]/g)?.join(' ');
  const misleadingStems = bracketedText ? listStems(bracketedText) : undefined;
  // A Russian adjective may precede or follow its noun.
  const orders = /^\S*[а-я]\S+ \S+$/.test(name) ? [stems, [...stems].reverse()] : [stems];
  return orders.map((orderedStems) => ({ stems: orderedStems, misleadingStems }));
}

/** Compiles data/taxonomy. Throws when a member matches no food or earlier kind, or a name repeats. */
export function compileTaxonomy(definitions: readonly FoodDefinition[]): Taxonomy {
  const allIds = new Set(definitions.map(({ id }) => id));
  const everydayFoods = definitions.filter(({ kind }) => kind === 'everyday');
  const everydayIds = everydayFoods.map(({ id }) => id);
  const foodIdsByKindId = new Map<string, string[]>();

  const rawFoodsByCookedId = groupBy(everydayFoods, ({ cooked }) => cooked);

  /** An id or pattern that selects `x` also selects `x-raw`. */
  function listMatchingIds(pattern: string): string[] {
    if (pattern.startsWith('@')) return foodIdsByKindId.get(pattern.slice(1)) ?? [];
    if (allIds.has(pattern)) return [pattern, `${pattern}-raw`].filter((id) => allIds.has(id));
    const expression = new RegExp(`^${pattern.replaceAll('*', '.*')}(-raw)?$`);
    return everydayIds.filter((id) => expression.test(id));
  }

  /** A member also selects the foods whose `cooked` form it is. */
  function resolveMembers(members: string): string[] {
    const foodIds = new Set<string>();
    for (const member of members.match(/\S+/g) ?? []) {
      const isRemoval = member.startsWith('-');
      const matchingIds = listMatchingIds(isRemoval ? member.slice(1) : member);
      if (matchingIds.length === 0) throw new Error(`taxonomy member "${member}" matches no food`);
      const rawIds = matchingIds
        .flatMap((id) => rawFoodsByCookedId.get(id) ?? [])
        .map(({ id }) => id);
      for (const foodId of [...matchingIds, ...rawIds])
        foodIds[isRemoval ? 'delete' : 'add'](foodId);
    }
    return [...foodIds];
  }

  const kinds = readDataTables('taxonomy', kindSchema).map(({ id, members, ...row }) => {
    const [includedMembers = '', exemptMembers] = members.split('!');
    const foodIds = resolveMembers(includedMembers);
    foodIdsByKindId.set(id, foodIds);
    const exemptFoodIds = exemptMembers ? resolveMembers(exemptMembers) : undefined;
    return { ...row, foodIds, exemptFoodIds, type: 'kind' as const };
  });
  const ingredients = readDataTables('taxonomy/ingredients', ingredientSchema).map(
    ({ foods, ...row }) => ({
      ...row,
      foodIds: resolveMembers(foods),
      exemptFoodIds: undefined,
      type: 'ingredient' as const,
    }),
  );
  const rows = [...kinds, ...ingredients];
  const names = rows.flatMap(({ names: rowNames, type }, setIndex) =>
    rowNames
      .flatMap(expandBraces)
      .flatMap(compileName)
      .map((name) => ({ ...name, type, setIndex })),
  );
  const repeatedNames = [...groupBy(names, ({ stems }) => stems.join(' '))]
    .filter(([, homonyms]) => new Set(homonyms.map(({ setIndex }) => setIndex)).size > 1)
    .map(([key]) => key);
  if (repeatedNames.length > 0)
    throw new Error(`taxonomy names occur in several rows: ${repeatedNames.join('; ')}`);

  const componentIdsByFoodId = new Map<string, string[]>();
  for (const { id, source } of everydayFoods)
    if (source.type === 'recipe')
      componentIdsByFoodId.set(
        id,
        source.components.map(({ foodId }) => foodId),
      );
  for (const { foods, components } of readDataTables('taxonomy/components', componentSchema)) {
    for (const foodId of resolveMembers(foods)) {
      const members = [...(componentIdsByFoodId.get(foodId) ?? []), components].join(' ');
      componentIdsByFoodId.set(foodId, resolveMembers(`${members} -${foodId}`));
    }
  }

  return {
    foodSets: rows.map(({ foodIds, groups, exemptFoodIds }) => ({
      foodIds,
      groups,
      exemptFoodIds,
    })),
    namesByFirstStem: groupBy(names, ({ stems }) => stems[0] ?? ''),
    componentIdsByFoodId,
    varieties: readDataTables('taxonomy/varieties', varietySchema).map(({ id, en, ru }) => ({
      id,
      name: { en: en[0], ru: ru[0] },
      phrases: [...en, ...ru].map(listStems),
    })),
  };
}
