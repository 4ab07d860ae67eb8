import { expect, test } from 'vitest';
import { findStepDurations } from './durations';

test.each([
  ['Bake at 180 °C for 25–30 minutes, then rest for 5 min.', [1500, 300]],
  ['Fry for 4 minutes, turn, and cook for 4 more minutes.', [240]],
  ['Simmer for 1 hour and 15 minutes.', [4500]],
  ['Braise for 1 1/2 hours or 2½ hrs.', [5400, 9000]],
  ['Chill for half an hour, then stir for 30 seconds.', [1800, 30]],
  ['Варите 1,5 часа, затем 10-12 мин.', [5400, 600]],
  ['Тушите 1 ч 20 мин и дайте постоять полчаса.', [4800, 1800]],
  ['Добавьте 1 ч. л. соли, 2 ч.л сахара и 1 ч. ложку соды.', []],
  ['Add 2 minced cloves and 3 hot peppers; cut into 4 sections.', []],
  ['Marinate for 48 hours, or 1/0 minutes.', []],
])('finds the timers of "%s"', (step, expectedSeconds) => {
  expect(findStepDurations(step)).toEqual(expectedSeconds);
});

test.each([
  ['Simmer for five minutes.', [300]],
  ['Bake for twenty-five to thirty minutes.', [1500]],
  ['Варить минут 10-15.', [600]],
  ['Оставить часа на два.', [7200]],
  ['Roast for 1h30, then rest.', [5400]],
  ['Варить 5 минут 2 яйца.', [300]],
])('"%s" has the timers %j', (step, expected) => {
  expect(findStepDurations(step)).toEqual(expected);
});

test.each([
  ['a quarter of an hour', 15],
  ['three quarters of an hour', 45],
  ['an hour and a quarter', 75],
  ['one and a half hours', 90],
  ['5 or so minutes', 5],
  ['1:30 hours', 90],
  ['четверть часа', 15],
  ['1ч20м', 80],
  ['минуток 5', 5],
  ['в течение 10-ти минут', 10],
])('"%s" gives a timer of %d minutes', (text, expectedMinutes) => {
  expect(findStepDurations(text)).toEqual([60 * expectedMinutes]);
});

test.each([
  ['twenty-two minutes', 22],
  ['a half hour', 30],
  ['between 10 and 15 minutes', 10],
  ['пятьдесят пять минут', 55],
  ['2 с половиной часа', 150],
  ['одну-две минуты', 1],
])('"%s" is a timer of %d minutes', (step, minutes) => {
  expect(findStepDurations(step)).toEqual([60 * minutes]);
});
