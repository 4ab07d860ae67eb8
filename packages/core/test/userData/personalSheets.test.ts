import { readFileSync } from 'node:fs';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { ImportError } from '@tarelka/core/userData/import/importTypes';
import { expect, test } from 'vitest';
import { readSample } from './readSample';

/** Each file follows a line `=== name => expected`, of `date=weight` and `date:food:grams:kcal` items. */
const SHEETS = [
  ...readFileSync(new URL('personalSheets.txt', import.meta.url), 'utf8').matchAll(
    /^=== (.+) => (.+)\n((?:(?!===).*\n)*)/gm,
  ),
].map(([, name, expected, text]) => ({ name, expected, text }));

test.each(SHEETS.filter(({ expected }) => expected !== 'refused'))(
  '$name gives $expected',
  async ({ name, expected, text }) => {
    const { weights, entries } = await readSample(text, 'dayFirst', name);
    const items = [
      ...weights.map(
        ({ date, value, kilogramsPerUnit }) =>
          `${date}=${roundTo(value * (kilogramsPerUnit ?? 1), 2)}`,
      ),
      ...entries.map(({ date, foodName, grams, nutrients }) =>
        [date, foodName, grams, nutrients.kcal].filter((value) => value !== null).join(':'),
      ),
    ];
    expect(items.map((item) => item.replace('2025-', '')).sort()).toEqual(
      expected.split(' | ').sort(),
    );
  },
);

test.each(SHEETS.filter(({ expected }) => expected === 'refused'))(
  '$name gives neither weights nor foods',
  async ({ name, text }) => {
    await expect(readSample(text, 'dayFirst', name)).rejects.toBeInstanceOf(ImportError);
  },
);

test.each([
  ['Measurement-Summary-2025-05-01-to-2025-05-20.csv', 'myfitnesspal'],
  ['weight.csv', 'csv'],
])('the source of a Date,Weight table named %s is %s', async (name, expectedSource) => {
  const { source } = await readSample('Date,Weight\n2025-05-20,70', 'dayFirst', name);
  expect(source).toBe(expectedSource);
});
