export interface CatalogServices {}
