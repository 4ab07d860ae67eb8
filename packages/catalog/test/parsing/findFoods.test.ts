import { findFoods } from '@tarelka/core/parsing/findFoods';
import { expect, test } from 'vitest';
import { loadCatalog } from '../../src/loadCatalog';

const catalog = loadCatalog();

test.each([
  ['peanuts', ['peanuts']],
  ['no peanut butter or eggs, please', ['peanut-butter', 'egg']],
  ['eggplant', ['eggplant']],
  ['peanut soup', ['peanuts', 'vegetable-soup']],
  ['mushrooms, olives and mushrooms', ['mushrooms', 'olives']],
  ['без арахисовой пасты и кинзы', ['peanut-butter', 'cilantro']],
  ['mac and cheese', ['mac-and-cheese']],
  ['zorblax', []],
])('finds the foods of "%s"', (text, expected) => {
  expect(findFoods(text, { catalog, language: 'en' }).map(({ id }) => id)).toEqual(expected);
});
