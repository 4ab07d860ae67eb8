/** Converts the top-level keys of `value` from snake case. */
export function convertKeysToCamelCase(value: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [
      key.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase()),
      child,
    ]),
  );
}
