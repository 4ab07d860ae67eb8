export function useMediaUploads(): void {}
