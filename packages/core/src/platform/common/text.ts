import { z } from 'zod';

// Babel expands a Unicode property in a literal to about 5 kB of ranges.
const LETTER_PATTERN = new RegExp(String.raw`\p{L}`, 'u');

/** PostgreSQL stores neither NUL nor unpaired surrogates. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

/** Schema for trimmed user text. Every string that reaches a database uses it or a stricter one. */
export function createTextSchema(maxLength: number, minLength = 1): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(isStorableText, 'text contains NUL or an unpaired surrogate');
}

/** Folds case, `ё` and Latin diacritics; keeps `й`. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/[à-ž]/g, (letter) => letter.normalize('NFD').charAt(0));
}

/** Cuts `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function hasLetter(text: string): boolean {
  return LETTER_PATTERN.test(text);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
