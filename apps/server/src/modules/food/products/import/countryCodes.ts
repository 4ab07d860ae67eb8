const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

function normalizeCountryName(name: string): string {
  return name.toLowerCase().replace(/^\w\w:|[^a-z]/g, '');
}

const countryNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const CODES_BY_NAME = new Map([
  ...LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    // Withdrawn codes, such as DD for Germany, have the name of their successor.
    .filter((code) => countryNames.of(code) && new Intl.Locale(`en-${code}`).region === code)
    .map((code) => [normalizeCountryName(countryNames.of(code) ?? ''), code] as const),
  ...Object.entries({ czechrepublic: 'CZ', turkey: 'TR', hongkong: 'HK', us: 'US' }),
]);

/** Converts comma-separated English names or Open Food Facts tags to ISO 3166-1 codes. */
export function parseCountryCodes(names: string): string[] {
  const codes = names
    .split(',')
    .flatMap((name) => CODES_BY_NAME.get(normalizeCountryName(name.trim())) ?? []);
  return [...new Set(codes)];
}
