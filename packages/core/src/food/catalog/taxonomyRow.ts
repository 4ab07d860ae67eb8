import type { Taxonomy, TaxonomyName } from './catalogTypes';

export interface TaxonomyRow extends Pick<Taxonomy, 'foodSets' | 'varieties'> {
  namesByFirstStem: [string, TaxonomyName[]][];
  componentIdsByFoodId: [string, string[]][];
}

export function encodeTaxonomy(taxonomy: Taxonomy): TaxonomyRow {
  return {
    ...taxonomy,
    namesByFirstStem: [...taxonomy.namesByFirstStem],
    componentIdsByFoodId: [...taxonomy.componentIdsByFoodId],
  };
}

export function decodeTaxonomy(row: TaxonomyRow): Taxonomy {
  return {
    ...row,
    namesByFirstStem: new Map(row.namesByFirstStem),
    componentIdsByFoodId: new Map(row.componentIdsByFoodId),
  };
}
