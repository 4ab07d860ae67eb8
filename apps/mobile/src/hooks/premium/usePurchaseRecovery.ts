export function usePurchaseRecovery(): void {}
