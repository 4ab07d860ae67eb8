import { expect, test } from 'vitest';
import { parseMinutes } from '../recipes/durations';
import { findRecipeFacts, parseYield } from './recipeFacts';

test.each([
  ['PT1H30M', 90],
  ['1/2 hour', 30],
  ['¾ hour', 45],
  ['1 1/4 hours', 75],
  ['1.25 hours', 75],
  ['1h30', 90],
  ['20-30 minutes', 30],
  ['45 minutes to 1 hour', 60],
  ['1440 min', 1440],
  ['1/0 hour', null],
])('the duration "%s" is %s minutes', (text, expected) => {
  expect(parseMinutes(text)).toBe(expected);
});

test.each([
  ['4.0', 4],
  ['4-6', 4],
  ['1 loaf (8 servings)', 8],
  ['Makes 2 loaves', null],
  ['2 dozen', 24],
  ['2; two dozen cookies', 24],
  ['one 9-inch pie', null],
  ['1 9x13-inch pan', null],
  ['1 loaf', null],
  ['1 loaf (12 slices)', 12],
  ['Makes 1 loaf (12 slices)', 12],
  ['Yield: 150 g', null],
  ['Makes 1000 ml', null],
  ['Makes 1.5 liters', null],
])('the yield "%s" is %s servings', (text, expected) => {
  expect(parseYield(text)).toBe(expected);
});

test.each([
  'Per serving: 150 kcal',
  'Calories per serving 150',
  'В порции 150 ккал',
  'Порция 150 г',
  '2 portions salmon',
])('"%s" is not the number of servings', (line) => {
  expect(findRecipeFacts([line, 'Serves 4']).servings).toBe(4);
});

test.each([
  ['На 6 порций, 50 минут', 50],
  ['Serves 6 | 1 hr 10 min', 70],
  ['1,5 часа · 6 порций', 90],
  ['Serves 6 · Prep 15 min · Cook 55 min', 70],
  ['Cook 55 min | Serves 6', 55],
  ['Serves 6, bake 20 minutes', null],
])('"%s" gives 6 servings and %s minutes', (line, minutes) => {
  expect(findRecipeFacts([line, '10 minutes'])).toEqual({ servings: 6, minutes });
});

test.each([
  ['Serves four', 4],
  ['half a dozen', 6],
  ['2 десятка', 20],
  ['2 loaves (24 slices)', 24],
  ['2; 2 loaves', null],
  ['two 8-inch cakes', null],
  ['Makes about 2 cups', null],
  ['12 peanut butter cups', 12],
])('the yield "%s" is %s servings', (text, expectedServings) => {
  expect(parseYield(text)).toBe(expectedServings);
});

test('"1h30" and a yield that ends a paragraph are facts', () => {
  expect(findRecipeFacts(['Total: 1h30', 'Simmer until soft. Serves four.'])).toEqual({
    servings: 4,
    minutes: 90,
  });
});

test.each([
  ['2 loaves, 10 slices each', 20],
  ['полтора десятка', 15],
  ['one 8x8 pan', null],
  ['1 cheesecake', null],
  ['1 кекс', null],
])('the compound or whole-dish yield "%s" is %j', (text, servings) => {
  expect(parseYield(text)).toBe(servings);
});

test.each([
  ['⏰ 45 мин 👥 4 порц.', 45],
  ['Ready in 30 minutes. Serves four.', 30],
  ['Serves: 4 | Time: 15 min', 15],
  ['Serves 4 · Hands-on time 15 min, plus 25 min baking', 40],
  ['Feeds 4 • Ready in 30 minutes', 30],
  ['Hands-on 15 min · Total 2 hr · Serves 4', 120],
  ['На четверых · Подготовка: 10 мин. Выпечка: 40 мин.', 50],
  ['На четверых, время готовки — полчаса', 30],
])('"%s" gives 4 servings and %d minutes', (line, minutes) => {
  expect(findRecipeFacts([line])).toEqual({ servings: 4, minutes });
});
