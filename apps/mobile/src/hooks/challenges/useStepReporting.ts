export function useStepReporting(): void {}
