export function useCatalogLoading(): void {}
