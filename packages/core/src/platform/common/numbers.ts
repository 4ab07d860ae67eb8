/** Rounds half up to `decimalCount` decimals, compensating for binary representation error. */
export function roundTo(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor * (1 + Number.EPSILON)) / factor;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** True for text such as `1,500`, whose comma may be a decimal mark or a thousands separator. */
export function isAmbiguousDecimal(text: string): boolean {
  return /^[1-9]\d{0,2},\d{3}$/.test(text.trim());
}

/**
 * Parses a typed number with `.` or `,` as the decimal mark and optional spaces between digit
 * groups. Returns null when `text` is not a number or is ambiguous.
 */
export function parseDecimal(text: string): number | null {
  const compactText = text.trim().replace(/(\d)\s(?=\d{3}(\D|$))/g, '$1');
  if (isAmbiguousDecimal(text) || !/^-?(\d+([.,]\d*)?|[.,]\d+)$/.test(compactText)) return null;
  return Number(compactText.replace(',', '.'));
}
