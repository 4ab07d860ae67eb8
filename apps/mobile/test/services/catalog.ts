import type { CatalogServices } from '../../src/services/catalog/types';

export function createCatalogTestServices(): CatalogServices {
  return {};
}
