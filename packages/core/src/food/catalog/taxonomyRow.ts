import type { FoodSet, Taxonomy, TaxonomyName } from './catalogTypes';

export type TaxonomyRow = [
  foodSets: FoodSet[],
  names: [firstStem: string, names: TaxonomyName[]][],
  components: [foodId: string, componentIds: string[]][],
];

export function encodeTaxonomy(taxonomy: Taxonomy): TaxonomyRow {
  return [taxonomy.foodSets, [...taxonomy.namesByFirstStem], [...taxonomy.componentIdsByFoodId]];
}

export function decodeTaxonomy([foodSets, names, components]: TaxonomyRow): Taxonomy {
  return { foodSets, namesByFirstStem: new Map(names), componentIdsByFoodId: new Map(components) };
}
