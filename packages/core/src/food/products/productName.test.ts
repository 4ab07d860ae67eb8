import { expect, test } from 'vitest';
import { nameSchema } from '../../platform/common/language';
import { formatProductName, splitProductWords } from './productName';

test.each([
  ['SALTED PRETZELS, SALTED', "MILLER'S OVEN", "Salted Pretzels (Miller's Oven)"],
  ['Milk, whole', null, 'Milk, whole'],
  ['Кефир Полянка 1%', 'ПОЛЯНКА', 'Кефир Полянка 1%'],
  ['BBQ sauce', 'Ember', 'BBQ sauce (Ember)'],
])('formats %j with brand %j', (name, brand, expected) => {
  expect(formatProductName(name, brand)).toBe(expected);
});

test('a long name stays valid for a diary entry', () => {
  expect(nameSchema.safeParse(formatProductName('🍫'.repeat(100), 'Ember')).success).toBe(true);
});

test('splits words across case, ё, diacritics and punctuation', () => {
  expect(splitProductWords('Свёкла, Miller’s CRÈME 3,2%')).toEqual([
    'свекла',
    'millers',
    'creme',
    '3',
    '2',
  ]);
});
