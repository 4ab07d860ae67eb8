export function usePaywallNavigation(): void {}
