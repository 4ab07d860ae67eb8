/** The share sheet opens `<scheme>://expo-sharing`, which is no route; `useIncomingShare` navigates. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return /^[\w.+-]+:\/\/expo-sharing\b/.test(path) ? null : path;
}
