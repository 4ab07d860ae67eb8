/** Resolves `text` to an HTTP or HTTPS URL without credentials, or returns null. */
export function parseWebUrl(text: string, baseUrl?: string): URL | null {
  const url = URL.parse(text, baseUrl);
  if (!url || !['http:', 'https:'].includes(url.protocol)) return null;
  return Object.assign(url, { username: '', password: '' });
}
