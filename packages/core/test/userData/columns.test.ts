import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { readImportContent } from '@tarelka/core/userData/import/readImportContent';
import { parseDateCell } from '@tarelka/core/userData/import/tables/dateCells';
import { SAMPLE_FATSECRET_REPORTS, SAMPLE_TABLES } from '@tarelka/dev-fakes/sampleAppExports';
import { expect, test } from 'vitest';
import { ignoreProgress, readSample } from './readSample';

// prettier-ignore
test.each([
  ['Дата;Вес\n20.05.2025;70,5', 'csv', null],
  ['День недели;Дата взвешивания;Вес, кг\nвт;20.05.25;70,5', 'csv', 70.5],
  ['When,Weight in kg\nTue 20 May 2025,70.5', 'csv', 70.5],
  ['date,weight\n2025-05-20,70.5', 'csv', null],
  ['time,weight,height,bmi\n2025-05-20 07:00:00,70.5,170,24.4', 'csv', null],
  ['Date,Exercise,Weight,Reps,Body weight (kg)\n2025-05-20,Squat,100,5,70.5', 'csv', 70.5],
  ['Date,Weight (kg),Calories,Steps\n2025-05-20,70.5,2400,9000', 'csv', 70.5],
  [SAMPLE_TABLES.withingsWeights, 'withings', 74.25],
  ['time,weight,height,bmi,fatRate,bodyWaterRate,metabolism\n2025-05-20 11:00:00+0000,70.5,170,24.4,null,0,1500', 'zepp', 70.5],
  ['dateTime,weight,fat,muscle,calories\n20.05.2025 07:00,70.5,20,40,1500', 'openscale', null],
  ['Time of Measurement,Weight(lb),BMI,Protein(%),BMR(kcal)\n"05/20/2025, 17:40:27",160,--,18,1500', 'renpho', 72.57],
  ['Date,Time,Weight(kg),BMI,Body Fat(%),Subcutaneous Fat(%)\n2025.05.20,07:00,70.5,24,--,--', 'renpho', 70.5],
  ['Date,Weight\n2025-05-20,12 st 4 lb', 'csv', 78.02],
  ['Date,Weight (st lb)\n2025-05-20,12:4', 'csv', 78.02],
  ['Date,Stones,Pounds\n2025-05-20,12,4', 'csv', 78.02],
  ['Date,Weight (st),Weight (lb)\n2025-05-20,12.5,175', 'csv', 79.38],
])('%j is a weight from %s', async (text, expectedSource, expectedKg) => {
  const { source, entries, weights: [weight] } = await readSample(text);
  expect([source, entries, weight.date]).toEqual([expectedSource, [], '2025-05-20']);
  expect(weight.kilogramsPerUnit && weight.value * weight.kilogramsPerUnit).toEqual(expectedKg && expect.closeTo(expectedKg, 2));
});

test.each([
  'Date,Exercise,Weight,Reps\n2025-05-20,Squat,100,5',
  'Дата;Упражнение;Вес, кг;Повторения\n20.05.2025;Жим;60;8',
  'Date,Activity,Duration,Calories\n2025-05-20,Run,30,320',
  'date,steps,distance,calories\n2025-05-20,9000,6100,310',
])('%j is refused as exercise', async (text) => {
  await expect(readSample(text)).rejects.toMatchObject({ code: 'data_file_exercise' });
});

test('a sheet with both columns gives weights and day totals, and ignores burned energy', async () => {
  expect(
    await readSample(
      'Date,Weight (kg),Calories burned,Calories eaten\n2025-05-20,70,2400,1900\n2025-05-21,,2300,2000\n2025-05-22,71,2200,',
    ),
  ).toMatchObject({
    weights: [{ value: 70 }, { value: 71 }],
    entries: [{ nutrients: { kcal: 1900 } }, { nutrients: { kcal: 2000 } }],
    skippedItems: [],
  });
});

test('beside a food, the weight is its mass, and merged dates and meals fill down', async () => {
  const { entries, weights, skippedItems } = await readSample(SAMPLE_TABLES.ownFoods);
  expect(
    entries.map(({ date, mealName, grams, nutrients }) => [date, mealName, grams, nutrients.fat]),
  ).toEqual([
    ['2025-05-20', 'Завтрак', 250, 4.2],
    ['2025-05-20', 'Завтрак', 120, 0.4],
    ['2025-05-20', 'Обед', 300, 7.5],
  ]);
  expect([weights, skippedItems]).toMatchObject([[], [{ reason: 'total' }]]);
});

test('a table without headers is read once its columns are assigned', async () => {
  const text = '20.05.2025;70,5\n21.05.2025;70,1';
  await expect(readSample(text)).rejects.toMatchObject({
    table: { headers: ['', ''], samples: ['20.05.2025', '70,5'], columnIndexes: { date: 0 } },
  });
  const { weights } = await readImportContent(
    { name: 'a.csv', bytes: Buffer.from(text) },
    {},
    ignoreProgress,
    new Map([['a.csv', { weight: 1 }]]),
  );
  expect(weights.map(({ value }) => value)).toEqual([70.5, 70.1]);
});

test.each(Object.entries(SAMPLE_FATSECRET_REPORTS))(
  'FatSecret in %s gives foods, and totals only where it lists none',
  async (_language, text) => {
    const { source, entries, skippedItems } = await readSample(text);
    expect([source, skippedItems]).toMatchObject(['fatsecret', [{ reason: 'total' }]]);
    expect(entries).toMatchObject([
      {
        date: '2025-05-06',
        grams: 234,
        nutrients: { kcal: 150, fat: 3.1, saturatedFat: 0.5, protein: 6, sodium: 9 },
      },
      {
        mealName: expect.stringMatching(/Breakfast|Завтрак/),
        grams: null,
        nutrients: { potassium: 422 },
      },
      { mealName: expect.stringMatching(/Dinner|Ужин/), foodName: null, nutrients: { kcal: 400 } },
      { date: '2025-05-07', mealName: null, nutrients: { kcal: 1800 } },
    ]);
  },
);

test('micronutrients convert to their unit; percentages and unreadable cells stay unknown', async () => {
  const { entries } = await readSample(
    'Date,Food,Energy (kJ),Sodium (g),Vitamin D (IU),B12 (Cobalamin) (µg),Vitamin A (IU),Iron,Zinc (mg)\n2025-05-20,Herring,836.8,0.9,200,13.7,90,6,trace',
  );
  const { protein, carbs, fat, sugar, fiber, ...nutrients } = entries[0].nutrients;
  expect(nutrients).toEqual({ kcal: 200, sodium: 900, vitaminD: 5, vitaminB12: 13.7 });
});

test('stray quotes stay in their cell, in a file of any length', async () => {
  const cells = ['"Big" Egg', '"Kiwi', '"Tea, ""green"" leaf"', '12" pizza'];
  const rows = cells.map((cell) => `2025-05-20,${cell},70\n`).join('');
  const { entries } = await readSample(`Date,Food,Calories\n${rows.repeat(1000)}`);
  expect(entries.map(({ foodName }) => foodName)).toEqual(
    Array(1000).fill(['"Big" Egg', '"Kiwi', 'Tea, "green" leaf', '12" pizza']).flat(),
  );
});

test('two-digit years and Unix times give the right date', () => {
  expect(
    ['3/14/99', '3/14/25', '1747738800'].map((text) => parseDateCell(text, 'monthFirst')),
  ).toEqual(['1999-03-14', '2025-03-14', getLocalDate(1_747_738_800_000)]);
});

test('a line that a spreadsheet saved as one quoted cell is split into its cells', async () => {
  const { entries } = await readSample('Date,Food,Calories\n"2025-03-14,""Oats, Rolled"",228"\n');
  expect(entries).toMatchObject([{ foodName: 'Oats, Rolled', nutrients: { kcal: 228 } }]);
});
