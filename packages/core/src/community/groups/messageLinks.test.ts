import { expect, test } from 'vitest';
import { splitTextAtUrls } from '../../cooking/recipeImport/links';
import { listMessageLinks } from './messageLinks';

const BODY = `Https://food.test/борщ, (www.food.test/soup) и «https://tarelka.test/link/recipe/a-B_1».
https://tarelka.test/link/group/0f! javascript:alert(1) www.food.test/soup`;

test('a message lists each web link once, without the punctuation around it', () => {
  expect(listMessageLinks(BODY).map(Object.values)).toEqual([
    ['https://food.test/борщ', null, true],
    ['https://www.food.test/soup', null, true],
    ['https://tarelka.test/link/recipe/a-B_1', '/link/recipe/a-B_1', true],
    ['https://tarelka.test/link/group/0f', '/link/group/0f', false],
  ]);
});

test('splitting a message at its links loses no character', () => {
  expect(
    splitTextAtUrls(BODY)
      .map(({ text }) => text)
      .join(''),
  ).toBe(BODY);
});
