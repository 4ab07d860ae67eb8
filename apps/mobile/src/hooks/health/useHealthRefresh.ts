export function useHealthRefresh(): void {}
