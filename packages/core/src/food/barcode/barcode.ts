const GTIN_LENGTHS = [8, 12, 13, 14];

export type BarcodeResult =
  | { barcode: string; errorCode: null }
  | { barcode: null; errorCode: 'barcode_length' | 'barcode_check_digit' };

/** Appends the GS1 modulo-10 check digit to the digit string `payload`. */
export function appendCheckDigit(payload: string): string {
  let sum = 0;
  for (let index = 0; index < payload.length; index++) {
    sum += Number(payload[index]) * ((payload.length - index) % 2 === 1 ? 3 : 1);
  }
  return `${payload}${(10 - (sum % 10)) % 10}`;
}

function hasValidCheckDigit(digits: string): boolean {
  return appendCheckDigit(digits.slice(0, -1)) === digits;
}

/** Pads or trims leading zeros to the shortest GTIN length that holds `digits`. */
function convertToShortestGtin(digits: string): string {
  const significantDigits = digits.replace(/^0+/, '');
  const length = GTIN_LENGTHS.find((candidate) => candidate >= significantDigits.length);
  return significantDigits.padStart(length ?? 0, '0');
}

/** Restores the suppressed zeros of the 8-digit UPC-E code `digits`, giving its UPC-A code. */
function expandUpcE(digits: string): string {
  const mode = digits.charAt(6);
  const checkDigit = digits.charAt(7);
  if (mode <= '2') return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode >= '5') return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
  const splitIndex = Number(mode) + 1;
  return `${digits.slice(0, splitIndex)}00000${digits.slice(splitIndex, 6)}${checkDigit}`;
}

/**
 * Eight digits can be valid as both UPC-E and EAN-8. The choice depends on the digits alone, so
 * that a scan, a typed code and an imported row agree: UPC-E for a leading 0, otherwise EAN-8.
 */
function isUpcE(digits: string): boolean {
  if (!/^[01]\d{7}$/.test(digits)) return false;
  const upcA = expandUpcE(digits);
  // A 12-digit code with four leading zeros is a padded EAN-8, never a UPC-A.
  if (upcA.startsWith('0000') || !hasValidCheckDigit(upcA)) return false;
  return digits.startsWith('0') || !hasValidCheckDigit(digits);
}

/** Parses an EAN-8, EAN-13, UPC-A, UPC-E or GTIN-14 code; spaces and hyphens are ignored. */
export function parseBarcode(text: string): BarcodeResult {
  const digits = text.replace(/[\s-]/g, '');
  if (!/^\d+$/.test(digits) || !GTIN_LENGTHS.includes(digits.length))
    return { barcode: null, errorCode: 'barcode_length' };
  const gtin = convertToShortestGtin(digits);
  if (isUpcE(gtin)) return { barcode: expandUpcE(gtin), errorCode: null };
  return hasValidCheckDigit(gtin) && Number(gtin) > 0
    ? { barcode: gtin, errorCode: null }
    : { barcode: null, errorCode: 'barcode_check_digit' };
}

/** Returns the one form in which a barcode is stored and compared, or null for invalid `text`. */
export function normalizeBarcode(text: string): string | null {
  return parseBarcode(text).barcode;
}

/** Like `normalizeBarcode`, for data that stored the code as a number and lost leading zeros. */
export function normalizeNumericBarcode(text: string): string | null {
  const digits = text.replace(/[\s-]|\.0$/g, '');
  return normalizeBarcode(convertToShortestGtin(digits));
}

/**
 * True for a normalized `barcode` in a GS1 range for restricted circulation, which means a
 * different product in each shop: prefixes 02, 04 and 2, or 0 and 2 in an EAN-8.
 */
export function isInStoreBarcode(barcode: string): boolean {
  return barcode.length === 8
    ? /^[02]/.test(barcode)
    : /^\d(2|0[24])/.test(barcode.padStart(14, '0'));
}
