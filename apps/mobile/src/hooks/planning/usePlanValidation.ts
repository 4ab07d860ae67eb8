export function usePlanValidation(): void {}
