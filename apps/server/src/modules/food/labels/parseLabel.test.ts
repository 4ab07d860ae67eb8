import { expect, test } from 'vitest';
import { parseLabel } from './parseLabel';

/** Lays `rows` out in a monospaced font; two spaces separate cells, and `drift` lowers each next character. */
function parseRows(rows: string[], drift = 0) {
  const lines = rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
      text,
      confidence: 0.98,
      x: index + text.length / 2,
      y: 2.2 * rowIndex + drift * index,
      width: text.length,
      height: 2,
      angle: 0,
    })),
  );
  return parseLabel(lines)?.reading;
}

const MILK = { kcal: 58, protein: 2.9, fat: 3.2, carbs: 4.7 };
const TWO_COLUMN_TABLE = [
  '                    Per 30g serving  Per 100g',
  'Energy              505kJ            1682kJ',
  '                    120kcal          400kcal',
  'Fat                 3.6g             12g',
  'of which saturates  0.6g             2.0g',
  'Carbohydrate        18g              60g',
  'of which sugars     6.3g             21g',
  'Fibre               2.4g             8.0g',
  'Protein             2.7g             9.0g',
  'Salt                0.15g            0.50g',
  'Reference intake of an average adult (8400kJ/2000kcal)',
];

test.each([0, 0.035, -0.035])('the column per 100 g is read from a table bent by %f', (drift) => {
  expect(parseRows(TWO_COLUMN_TABLE, drift)).toEqual({
    basis: 'per100g',
    servingSize: 30,
    servingUnit: 'g',
    isFiberSeparate: true,
    amounts: {
      kcal: 400,
      fat: 12,
      saturatedFat: 2,
      carbs: 60,
      sugar: 21,
      fiber: 8,
      protein: 9,
      sodium: 200,
    },
    doubtfulFields: [],
  });
});

test('a US label is read per serving despite misread zeros and units', () => {
  const rows = [
    '2 servings per container',
    'Serving size  1 cup (240mL)',
    'Calories      130',
    'TotalFat2.5g  3%',
    'Trans FatOg',
    'Sodium 1,020mg  44%',
    'Total Carbohydrate 199',
    'Total Sugars 12g',
    'Includes 4g Added Sugars',
    'Protein 8g',
  ];
  expect(parseRows(rows)).toEqual({
    basis: 'perServing',
    servingSize: 240,
    servingUnit: 'ml',
    isFiberSeparate: false,
    amounts: { kcal: 130, fat: 2.5, sodium: 1020, carbs: 19, sugar: 12, protein: 8 },
    doubtfulFields: [],
  });
});

test.each([
  [
    [
      'Молоко 3,2% жира. В 100 г: белки – 2,9 г, жиры –',
      '3,2 г, углеводы – 4,7 г; 243 кДж (58 ккал)',
    ],
  ],
  [['На 100 г: жира 3,2 г; белка 2,9 г; углеводов 4,7 г', 'Калорийность, кДж/ккал: 243/58']],
  [['Ha100r:6enKM-2,9r,KMpbl-3,2r,yrneBoAbl-4,7r', '58KKan']],
  [['В 100 г', 'Белки  Жиры  Углеводы  Калории', '2,9    3,2   4,7       58']],
  [['В 100 г', 'Белки  Жиры  Углеводы  ккал', '2,9    3,2   4,7       58']],
  [['На 100 г: белки/жиры/углеводы, г: 2,9/3,2/4,7', '58 ккал']],
  [
    [
      'Per 100 g',
      'Energy, kcal  58',
      'Protein,9     2.9',
      'Carbs, g      4.7 9',
      'Fat, g        3.2',
    ],
  ],
  [['100 g contain 58 kcal, 2.9 g protein, 3.2 g fat and 4.7 g carbs']],
  [['Pour 100 g: Énergie 58 kcal, Matières grasses 3,2 g,', 'Glucides 4,7 g, Protéines 2,9 g']],
  [
    [
      '               per 100 g',
      'Energy (kJ)    243',
      '       (kcal)  58',
      'Fat            3.2',
      'Carbohydrate   4.7',
      'Protein        2.9',
    ],
  ],
  [
    [
      'Per 100 g',
      'Energy        58 kcal   Fat      3.2 g',
      'Protein       2.9 g     Sodium   40 mg',
      'Carbohydrate  4.7 g     Calcium  120 mg',
    ],
  ],
  [
    [
      '               Energy   Protein  Fat   Carbs',
      'Per 200 g      116kcal  5.8g     6.4g  9.4g',
      'Per 100 g      58kcal   2.9g     3.2g  4.7g',
    ],
  ],
  [
    [
      'Per 100 g',
      '1. Energy   58 kcal',
      '2. Carbs    4.7 g',
      '3. Fat      3.2 g',
      '4. Protein  2.9 g',
    ],
  ],
  [['Per 100 g: 58 kcal', 'Protein (g)  2.95.8', 'Fat (g)      3.26.4', 'Carbs (g)    4.79.4']],
  [['Ha100r:6enOK,HeMeHee-2,9r;WMp,He6onee-3,2r', 'yrneBoAbl-4,7r 58KKan']],
  [['Per 100 g: Energi 58 kcal, Fedt 3,2 g, Kulhydrat 4,7 g, Protein 2,9 g']],
])('%j is read', (rows) => {
  expect(parseRows(rows)).toMatchObject({ basis: 'per100g', amounts: MILK, doubtfulFields: [] });
});

test('energy in kJ alone is converted, and a juice has only carbohydrate', () => {
  expect(parseRows(['В 100 мл: углеводы 11 г, 184 кДж'])).toMatchObject({
    basis: 'per100ml',
    amounts: { kcal: 44, carbs: 11, protein: 0, fat: 0 },
    doubtfulFields: [],
  });
});

test.each([
  ['Per 100 g: 58 kcal, fat 32 g, carbs 4.7 g, protein 2.9 g', MILK, ['fat']],
  ['Per 100 g: 58 kcal, protein, fat 3.2 g, carbs 4.7 g', { protein: 2.6 }, ['protein']],
  ['Per 100 g: fat 3.2 g, carbs 4.7 g, protein 2.9 g', { kcal: 59 }, ['kcal']],
  ['58 kcal, fat 3.2 g, carbs 4.7 g, protein 2.9 g', MILK, ['basis']],
  [
    'Per 100 g: 98 kcal, fat 3.2 g, carbs 4.7 g, protein 2.9 g',
    { kcal: 98 },
    ['kcal', 'protein', 'carbs', 'fat'],
  ],
  [
    'Per 100 g: Energy (kcal) 489, Fat (g) 199, Carbs (g) 70.5, Protein (g) 6.8',
    { fat: 19.9 },
    ['fat'],
  ],
  [
    'Per 100 g: 102 kcal, fat 0 g, carbs 20 g, protein 1 g',
    { kcal: 102, carbs: 20 },
    ['kcal', 'protein', 'carbs', 'fat'],
  ],
])('"%s" has doubtful fields', (text, amounts, doubtfulFields) => {
  expect(parseRows([text])).toMatchObject({ amounts, doubtfulFields });
});

test.each([
  [
    [
      'Nutrition per 200 g',
      'Energy   58 kcal',
      'Fat      3.2 g',
      'Carbs    4.7 g',
      'Protein  2.9 g',
      'Net Qty: 100 g',
    ],
  ],
  [
    [
      '         100g    200g',
      'Energy           58kcal',
      'Fat      1.6g    3.2g',
      'Carbs            4.7g',
      'Protein  1.5g    2.9g',
    ],
  ],
])('%j is not taken as per 100 g', (rows) => {
  expect(parseRows(rows)).toMatchObject({ basis: 'perServing', servingSize: 200, amounts: MILK });
});

test.each([
  ['21 kcal, fat <0.5 g, carbs 5 g, protein less than 0.2 g', { fat: 0.25, protein: 0.1 }],
  ['21 kcal, carbs 5 g. Negligible amounts of fat and protein. 500 ml', { fat: 0, protein: 0 }],
])('the trace amounts in "%s" are read', (text, amounts) => {
  expect(parseRows(['Per 100 ml', text])).toMatchObject({ amounts, doubtfulFields: [] });
});

test('polyols explain a low energy', () => {
  expect(
    parseRows(['Per 100 g: 165 kcal, fat 0.3 g, carbs 67 g, of which polyols 67 g, protein 0.2 g']),
  ).toMatchObject({ amounts: { carbs: 67 }, doubtfulFields: [] });
});

test('zeros read as letters are restored', () => {
  expect(
    parseRows(['Per 100 ml', 'Energy   Okcal', 'Fat      Og', 'Carbs    og', 'Protein  O g']),
  ).toMatchObject({ amounts: { kcal: 0, fat: 0, carbs: 0, protein: 0 }, doubtfulFields: [] });
});

test('text without nutrition figures gives no reading', () => {
  expect(
    parseRows(['Ingredients: sugar, palm fat, milk protein, salt.', 'Net weight 250 g']),
  ).toBeUndefined();
});
