import { formatCsvRows } from '@tarelka/core/userData/export/spreadsheetCsv';
import { parseDateCell } from '@tarelka/core/userData/import/tables/dateCells';
import { SAMPLE_TABLES } from '@tarelka/dev-fakes/sampleAppExports';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { readSample } from './readSample';

const MEAL_HEADER = 'Date,Meal,Calories,Protein (g),Note\n';

function resaveTable(text: string, delimiter: string, convertCell = (cell: string) => cell) {
  const rows = Papa.parse<string[]>(text.trim(), { delimiter: ',' }).data;
  return Papa.unparse(
    rows.map((row) => row.map((cell) => convertCell(cell))),
    { delimiter },
  );
}

async function readValues(text: string) {
  const { entries, weights } = await readSample(text, 'monthFirst');
  return [...entries, ...weights].map(({ rowNumber, ...values }) => values);
}

test('Lose It! keeps equal rows and skips deleted and exercise rows with their reasons', async () => {
  const { source, entries, skippedItems } = await readSample(SAMPLE_TABLES.loseItFoods);
  expect(source).toBe('loseit');
  expect(
    entries.map(({ date, grams, nutrients }) => [date, grams, nutrients.kcal, nutrients.sugar]),
  ).toEqual([
    ['2025-05-06', 150, 92, 7],
    ['2025-05-06', null, 42, null],
    ['2025-05-06', null, 42, null],
    ['2025-05-20', null, 1340, 9],
  ]);
  expect(skippedItems).toEqual([
    { reason: 'deleted', rowNumber: 5, text: 'Eclair' },
    { reason: 'exercise', rowNumber: 7, text: 'Rowing' },
  ]);
});

test('Cronometer gives masses, 24-hour times and total rather than net carbohydrate', async () => {
  const { entries } = await readSample(SAMPLE_TABLES.cronometerFoods);
  expect(
    entries.map(({ time, grams, nutrients }) => [time, grams, nutrients.kcal, nutrients.carbs]),
  ).toEqual([
    ['08:20', 250, 297.5, 59.2],
    [null, null, 0, null],
    ['19:05', 300, 96, 9],
  ]);
});

test('a weight takes its unit from the cell, the header or a unit column, or has none', async () => {
  const readUnits = async (text: string) =>
    (await readSample(text)).weights.map(({ kilogramsPerUnit }) => kilogramsPerUnit);
  expect(await readUnits('Date,Weight\n2025-05-06,70\n2025-05-07,70 kg')).toEqual([null, 1]);
  expect(await readUnits('Date,Weight (lbs)\n2025-05-06,160')).toEqual([expect.closeTo(0.4536, 4)]);
  expect(
    await readUnits(
      'Day,Metric,Unit,Amount\n2025-05-06,Weight (Withings),kg,70\n2025-05-06,Lean mass,kg,52',
    ),
  ).toEqual([1]);
});

describe.each(Object.entries(SAMPLE_TABLES))('%s', (_name, text) => {
  test.each([
    [
      'semicolons and decimal commas',
      resaveTable(text, ';', (cell) => cell.replace(/(?<![\d.])(\d+)\.(\d+)(?![\d.])/g, '$1,$2')),
    ],
    ['tabs', resaveTable(text, '\t')],
    ['a space after each delimiter', resaveTable(text, ', ').replace('1,340', '"1,340"')],
    ['a byte order mark and title rows', `\uFEFFsep=,\nMy export, 2025\n\n${text}`],
    ['CR line ends and empty rows', `${text.replaceAll('\n', '\r\r')},,,\r`],
  ])('reads the same with %s', async (_variant, variantText) => {
    expect(await readValues(variantText)).toEqual(await readValues(text));
  });
});

test.each([
  '2025-5-6',
  '2025/05/06',
  '2025-05-06T23:30:00+0100',
  '06.05.2025',
  '6/5/25 7:00',
  '6 May 2025',
  '06-May-25',
  'Tuesday, May 6, 2025',
  '6 мая 2025 г.',
  '45783',
])('the date %s is 6 May 2025', (text) => {
  expect(parseDateCell(text, 'dayFirst')).toBe('2025-05-06');
});

test('the date order is asked only when the file allows both or contradicts itself', async () => {
  const readDates = async (...dates: string[]) =>
    (
      await readSample(MEAL_HEADER + dates.map((date) => `${date},Lunch,500,20,\n`).join(''))
    ).entries.map(({ date }) => date);
  expect(await readDates('03/04/2025', '25/04/2025')).toEqual(['2025-04-03', '2025-04-25']);
  expect(await readDates('03.04.2025', '04/04/2025')).toEqual(['2025-04-03', '2025-04-04']);
  await expect(readDates('03/04/2025')).rejects.toThrow('asked about 03/04/2025');
  await expect(readDates('03/04/2025', '25/04/2025', '04/26/2025')).rejects.toThrow('asked about');
});

test.each([
  ['2025-02-30,Lunch,500,20,', 'invalidDate'],
  ['2025-05-06,Lunch,about 500,20,', 'invalidNumber'],
  ['2025-05-06,Lunch,500 kJ,20,', 'unknownUnit'],
  ['2025-05-06,Lunch,,20,', 'missingValue'],
  ['2025-05-06,Lunch,-500,20,', 'outOfRange'],
  ['2025-05-06,Lunch,1,500,20,', 'malformedRow'],
  ['2025-05-06,Lunch,50', 'malformedRow'],
  ['Total,,500,20,', 'total'],
])('the row %s is skipped as %s', async (row, reason) => {
  expect(await readSample(MEAL_HEADER + row)).toMatchObject({
    entries: [],
    skippedItems: [{ reason, rowNumber: 2 }],
  });
});

test('a number with two readings is skipped when nothing in the file decides it', async () => {
  const { skippedItems } = await readSample('Date;Food;Calories\n2025-05-06;Tea;1,250');
  expect(skippedItems).toEqual([{ reason: 'ambiguousNumber', rowNumber: 2, text: 'Tea · 1,250' }]);
});

test('rows, characters and CRLF pairs that span two chunks stay whole', async () => {
  for (const name of ['Щи', '"Щи,\r\nкислые"']) {
    const rows = Array.from({ length: 12_000 }, (_, index) => `2025-05-06,${name},1,${index}\r\n`);
    const { entries } = await readSample(`Date,Name,Quantity,Calories\r\n${rows.join('')}`);
    expect(entries).toHaveLength(rows.length);
    expect(
      new Set(
        entries.map(
          ({ foodName, rowNumber, nutrients }) => `${foodName}${rowNumber - nutrients.kcal}`,
        ),
      ),
    ).toHaveLength(1);
  }
});

test('exported text never starts a formula, whichever delimiter the spreadsheet expects', () => {
  const names = ['=1+1', '+7', '-2', '@SUM(A1)', ' =1', '\t=1', 'a;=1', 'a,"=1', 'a\n=1', '=1\n2'];
  for (const language of ['en', 'ru'] as const) {
    const text = formatCsvRows(
      names.map((name) => ['2025-05-06', name, 1.5]),
      language,
    );
    expect(text).not.toMatch(/[,;\t\n]"*[=+\-@]/);
  }
  expect(formatCsvRows([['Сыр "Чеддер"; 45%', 12.5, null]], 'ru')).toBe(
    '"Сыр ""Чеддер""; 45%";12,5;\r\n',
  );
});
