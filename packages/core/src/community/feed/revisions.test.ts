import { expect, test } from 'vitest';
import { isTextRevision } from './revisions';

test.each([
  ['Soup for lunhc', 'Soup for lunch', true],
  ['soup for lunch', 'Soup for lunch', true],
  ['Soup', 'Soup, and a long story about it', true],
  ['', 'A caption for the photo', true],
  ['Soup for lunch', 'S', false],
  ['Soup for lunch', 'Morning run done', false],
  ['S', '', false],
])('isTextRevision(%j, %j) is %s', (previousText, nextText, expected) => {
  expect(isTextRevision(previousText, nextText)).toBe(expected);
});
