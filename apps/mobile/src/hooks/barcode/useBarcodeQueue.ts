export function useBarcodeQueue(): void {}
