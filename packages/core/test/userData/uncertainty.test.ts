import { readImportContent } from '@tarelka/core/userData/import/readImportContent';
import * as layouts from '@tarelka/core/userData/import/tables/layouts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ignoreProgress, readSample } from './readSample';

const TWO_ENERGY_COLUMNS = ',Target,Actual\nDate,Calories,Calories\n2025-06-14,1800,1650\n';

/** A question about a column that `answers` lacks fails the read. */
function readWithAnswers(
  text: string,
  answers: { weight?: boolean; kcal?: boolean },
  overrides?: layouts.ColumnOverrides,
) {
  return readImportContent(
    { name: 'log.csv', bytes: new TextEncoder().encode(text) },
    {
      askDateOrder: async () => 'dayFirst',
      askYear: async () => 2025,
      confirmColumn: async (_, column) =>
        answers[column] ?? Promise.reject(new Error(`asked about ${column}`)),
    },
    ignoreProgress,
    new Map(overrides && [['log.csv', overrides]]),
  );
}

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
  const content = await readWithAnswers(TWO_ENERGY_COLUMNS, {}, { kcal: 2 });
  expect(content).toMatchObject({
    tableColumns: [{ isUncertain: false }],
    entries: [{ nutrients: { kcal: 1650 } }],
  });
});

test.each([
  ['weight', 'Date,Weight\n2025-06-14,60\n2025-06-16,80\n'],
  ['weight', 'Date,Weight (kg)\n2025-06-14,100\n2025-06-16,102.5\n'],
  ['weight', 'Date,Weight (kg)\n2025-06-14,61.2\n2025-06-16,65.8\n'],
  ['weight', 'Дата;Вес;Раз\n14.06.2025;24;20\n16.06.2025;24;25\n'],
  ['weight', 'Date,2025-06-14,2025-06-16\nWeight,60,62.5\n'],
  ['weight', 'Date,Weight\n2025-06-14,61.2\n2025-06-16,61.2\n'],
  ['weight', 'Date,Weight,x\n2025-06-14,102.1,5\n2025-06-16,104.3,5\n'],
  ['weight', 'Date,Muscle,Weight\n2025-06-14,Chest,60\n'],
  ['kcal', 'Date,When,Activity,Calories\n2025-06-14,Lunch,Run,400\n'],
  ['kcal', 'Date,Calories,Carbs (g),Distance\n2025-06-14,900,60,40\n'],
  ['kcal', 'Date,Description,Calories\n2025-06-14,Football,600\n'],
  ['kcal', 'Date,Calories\n2025-06-14,2450\n2025-06-15,2610\n'],
])('the %s column of %j is imported only after a confirmation', async (column, text) => {
  await expect(readWithAnswers(text, {})).rejects.toThrow(`asked about ${column}`);
  await expect(readWithAnswers(text, { [column]: false })).rejects.toMatchObject({
    code: 'data_file_exercise',
  });
  const { weights, entries } = await readWithAnswers(text, { [column]: true });
  expect(column === 'weight' ? weights : entries).not.toHaveLength(0);
});

test.each([
  'Date,Weight\n2025-06-14,70.3\n2025-06-15,70\n',
  'Date,Body weight,Calories eaten\n2025-06-14,70,1800\n',
  'Date,Weight,BMI\n2025-06-14,70,23\n',
  'Date,Weight (kg)\n,kg\n2025-06-14,70.3\n',
  'Date,Meal,Calories\n2025-06-14,Lunch,600\n',
  'Date,Workout Name,Exercise Name,Set Order,Weight,Reps\n2025-02-24 15:10:32,Push,Dip,1,20,8\n',
])('%j is read without a question', async (text) => {
  expect((await readWithAnswers(text, {})).skippedItems).toEqual([]);
});

test('a rejected column is left out and the other one is read', async () => {
  const text = 'Date,Weight,Calories\n2025-06-14,70,450\n';
  expect(await readWithAnswers(text, { weight: true, kcal: false })).toMatchObject({
    weights: [{ value: 70 }],
    entries: [],
  });
});

test('assigned columns refer to the transposed table', async () => {
  const text = 'Date,2025-06-14,2025-06-16\nWeight,60,62.5\nEvening,70.4,70.2\n';
  const { weights } = await readWithAnswers(text, {}, { date: 0, weight: 2 });
  expect(weights).toMatchObject([{ value: 70.4 }, { value: 70.2 }]);
});

test('the layout of a table is detected once', async () => {
  const detectLayout = vi.spyOn(layouts, 'detectLayout');
  onTestFinished(() => detectLayout.mockRestore());
  await readSample(TWO_ENERGY_COLUMNS);
  expect(detectLayout).toHaveBeenCalledOnce();
});

test('dates that may start with a two-digit year need an answer', async () => {
  const text = 'Date,Weight\n25-03-14,82.4\n25-03-15,82.1\n';
  await expect(readSample(text)).rejects.toThrow('asked about 25-03-15');
  const { weights } = await readSample(text, 'yearFirst');
  expect(weights.map(({ date }) => date)).toEqual(['2025-03-14', '2025-03-15']);
});
