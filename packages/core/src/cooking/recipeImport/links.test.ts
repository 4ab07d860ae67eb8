import { expect, test } from 'vitest';
import { findSharedUrl, findUrl } from './links';

test.each([
  [' example.com/soup ', 'https://example.com/soup'],
  ['пример.рф/борщ', 'https://пример.рф/борщ'],
  ['Look at this (https://example.com/soup?id=1).', 'https://example.com/soup?id=1'],
  ['https://example.com/Pie_(apple)', 'https://example.com/Pie_(apple)'],
  ['lentil soup', null],
  ['ftp://example.com/soup', null],
])('the link in "%s" is %s', (text, expectedUrl) => {
  expect(findUrl(text)).toBe(expectedUrl);
});

test('a shared message is a link, but a recipe that cites a link is not', () => {
  expect(findSharedUrl('Lentil soup\nhttps://example.com/soup')).toBe('https://example.com/soup');
  expect(findSharedUrl('Soup\n1 onion\n2 carrots\nBoil.\nhttps://example.com/soup')).toBeNull();
});
