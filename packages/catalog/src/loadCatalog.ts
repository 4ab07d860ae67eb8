import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import { parseCatalog } from '@tarelka/core/food/catalog/parseCatalog';
import { readGeneratedFile } from './readGeneratedFile';

let catalog: Catalog | undefined;

/** Reads the built catalog once per process. Node only. */
export function loadCatalog(): Catalog {
  catalog ??= parseCatalog(readGeneratedFile('foods.catalog'));
  return catalog;
}
