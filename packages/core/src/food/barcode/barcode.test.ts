import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  appendCheckDigit,
  normalizeBarcode,
  normalizeNumericBarcode,
  parseBarcode,
} from './barcode';

test.each([
  ['UPC-A', '036000291452', '036000291452'],
  ['UPC-A written as EAN-13', '0036000291452', '036000291452'],
  ['UPC-A written as GTIN-14', '00036000291452', '036000291452'],
  ['UPC-A grouped as printed', ' 0 36000-29145 2\n', '036000291452'],
  ['UPC-E ending in 0-2', '04252614', '042100005264'],
  ['UPC-E ending in 3', '01234531', '012300000451'],
  ['UPC-E ending in 4', '01234543', '012340000053'],
  ['UPC-E ending in 5-9', '01234565', '012345000065'],
  ['zero-padded UPC-E', '0000004252614', '042100005264'],
  ['EAN-13', '2000000000015', '2000000000015'],
  ['EAN-8', '20000042', '20000042'],
  ['zero-padded EAN-8', '0000020000042', '20000042'],
  ['GTIN-14', '12000000000012', '12000000000012'],
])('normalizes %s', (_format, text, expected) => {
  expect(normalizeBarcode(text)).toBe(expected);
});

test.each([
  ['', 'barcode_length'],
  ['36000291452', 'barcode_length'],
  ['2000000OOOO15', 'barcode_length'],
  ['200000000001500', 'barcode_length'],
  ['2000000000016', 'barcode_check_digit'],
  ['0000000000000', 'barcode_check_digit'],
])('rejects %j with %s', (text, errorCode) => {
  expect(parseBarcode(text)).toEqual({ barcode: null, errorCode });
});

test('restores the leading zeros of a code that was stored as a number', () => {
  expect(
    ['36000291452', '36000291452.0', '4252614', '3.6E+10', ''].map(normalizeNumericBarcode),
  ).toEqual(['036000291452', '036000291452', '042100005264', null, null]);
});

test('a normalized barcode is unchanged by padding and by a second normalization', () => {
  const digit = fc.oneof(fc.constant('0'), fc.constantFrom(...'0123456789'));
  const payload = fc
    .constantFrom(7, 11, 12)
    .chain((length) => fc.string({ unit: digit, minLength: length, maxLength: length }));
  fc.assert(
    fc.property(payload.filter((digits) => Number(digits) > 0).map(appendCheckDigit), (code) => {
      const barcode = normalizeBarcode(code)!;
      expect([normalizeBarcode(barcode), normalizeBarcode(code.padStart(14, '0'))]).toEqual([
        barcode,
        barcode,
      ]);
    }),
    { numRuns: 2000 },
  );
});
