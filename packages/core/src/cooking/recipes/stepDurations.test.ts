import { expect, test } from 'vitest';
import { findStepDurations } from './stepDurations';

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
