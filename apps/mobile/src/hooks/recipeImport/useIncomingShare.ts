export function useIncomingShare(): void {}
