import { readImportContent } from '@tarelka/core/userData/import/readImportContent';
import { expect, test } from 'vitest';
import { ignoreProgress, readSample } from './readSample';

const TWO_ENERGY_COLUMNS = ',Target,Actual\nDate,Calories,Calories\n2025-06-14,1800,1650\n';

test.each([
  ['a second energy column', TWO_ENERGY_COLUMNS, [2]],
  ['energy that may be burned', 'Дата;Вес;Ккал;Шаги\n14.06.2025;70,3;1650;9000\n', [2, 3]],
  ['a weight that jumps', 'Date,Weight\n2025-06-14,60\n2025-06-15,80\n', []],
  ['small day totals', 'Date,Calories\n2025-06-14,260\n2025-06-15,390\n', []],
  ['energy that may be in kJ', 'Date,Energy\n2025-06-14,8400\n', []],
  ['items that may be activities', 'Date,Description,Calories\n2025-06-14,Football,600\n', []],
])('a table with %s is uncertain', async (_, text, unexplainedIndexes) => {
  const { tableColumns } = await readSample(text);
  expect(tableColumns).toMatchObject([{ isUncertain: true, unexplainedIndexes }]);
});

test.each([
  'Date,Weight,BMI,Notes\n2025-06-14,70.3,23.1,after a run\n2025-06-15,70.1,23,\n',
  'Date,Meal,Food,Calories,Protein\n2025-06-14,Lunch,Soup,300,12\n',
  'Date,Energy (kcal),Completed\n2025-05-06,850,true\n',
])('%j is certain', async (text) => {
  expect((await readSample(text)).tableColumns).toMatchObject([{ isUncertain: false }]);
});

test('columns that the user assigned are read and are certain', async () => {
  const content = await readImportContent(
    { name: 'diary.csv', bytes: new TextEncoder().encode(TWO_ENERGY_COLUMNS) },
    { askDateOrder: async () => 'dayFirst', askYear: async () => 2025 },
    ignoreProgress,
    new Map([['diary.csv', { kcal: 2 }]]),
  );
  expect(content).toMatchObject({
    tableColumns: [{ isUncertain: false }],
    entries: [{ nutrients: { kcal: 1650 } }],
  });
});

test('dates that may start with a two-digit year need an answer', async () => {
  const text = 'Date,Weight\n25-03-14,82.4\n25-03-15,82.1\n';
  await expect(readSample(text)).rejects.toThrow('asked about 25-03-15');
  const { weights } = await readSample(text, 'yearFirst');
  expect(weights.map(({ date }) => date)).toEqual(['2025-03-14', '2025-03-15']);
});
