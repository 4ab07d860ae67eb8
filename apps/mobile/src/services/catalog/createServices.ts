import type { CatalogServices } from './types';

export function createCatalogServices(): CatalogServices {
  return {};
}
