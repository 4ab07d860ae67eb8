import type { Language } from '@tarelka/core/platform/common/language';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import type { TextBlock } from './renderPhoto';

/** Grams per 100 g, and the grams of one serving. */
export interface SampleFood {
  protein: number;
  fat: number;
  carbs: number;
  fiber: number;
  salt: number;
  servingSize: number;
}

export interface SampleLabel {
  language: Language;
  blocks: TextBlock[];
  /** Per 100 g, as follows from the printed figures. */
  expected: Record<'kcal' | 'protein' | 'fat' | 'carbs', number>;
}

export const SAMPLE_FOOD: SampleFood = {
  protein: 8.4,
  fat: 14.2,
  carbs: 61.5,
  fiber: 6,
  salt: 0.45,
  servingSize: 45,
};

const ROW_HEIGHT = 52;
// prettier-ignore
const ROW_NAMES = {
  en: ['Typical values', 'Energy', 'Fat', 'of which saturates', 'Carbohydrate', 'of which sugars', 'Fibre', 'Protein', 'Salt'],
  de: ['Nährwerte', 'Energie / Énergie', 'Fett / Matières grasses', 'davon gesättigte Fettsäuren', 'Kohlenhydrate / Glucides', 'davon Zucker / dont sucres', 'Ballaststoffe / Fibres', 'Eiweiß / Protéines', 'Salz / Sel'],
};

function computeExpected({ protein, fat, carbs, fiber }: SampleFood): SampleLabel['expected'] {
  return { protein, fat, carbs, kcal: Math.round(4 * protein + 9 * fat + 4 * carbs + 2 * fiber) };
}

function layOutTable(rows: readonly string[][], columnOffsets: readonly number[]): TextBlock[] {
  return rows.flatMap((cells, rowIndex) =>
    cells.flatMap((text, index) =>
      text ? { text, left: columnOffsets[index] ?? 0, top: rowIndex * ROW_HEIGHT } : [],
    ),
  );
}

function formatWithComma(value: number): string {
  return value.toFixed(1).replace('.', ',');
}

function formatEuropeanColumn(food: SampleFood, grams: number): string[] {
  const kcal = (computeExpected(food).kcal * grams) / 100;
  const masses = [food.fat, food.fat * 0.4, food.carbs, food.carbs * 0.3, food.fiber, food.protein];
  return [
    `${Math.round(kcal * 4.184)} kJ / ${Math.round(kcal)} kcal`,
    ...masses.map((mass) => `${((mass * grams) / 100).toFixed(1)} g`),
    `${((food.salt * grams) / 100).toFixed(2)} g`,
  ];
}

function createTwoColumnLabel(food: SampleFood, isServingFirst: boolean): SampleLabel {
  const columns = [
    ['Per 100 g', ...formatEuropeanColumn(food, 100)],
    [`Per serving (${food.servingSize} g)`, ...formatEuropeanColumn(food, food.servingSize)],
  ];
  if (isServingFirst) columns.reverse();
  const rows = ROW_NAMES.en.map((name, index) => [
    name,
    ...columns.map((cells) => cells[index] ?? ''),
  ]);
  const footnote = ['Reference intake of an average adult (8400 kJ / 2000 kcal)'];
  return {
    language: 'en',
    expected: computeExpected(food),
    blocks: layOutTable([['<b>Nutrition</b>'], ...rows, footnote], [0, 380, 780]),
  };
}

function createBilingualLabel(food: SampleFood): SampleLabel {
  const cells = ['pro 100 g', ...formatEuropeanColumn(food, 100)];
  const rows = ROW_NAMES.de.map((name, index) => [name, cells[index]?.replace('.', ',') ?? '']);
  return { language: 'en', expected: computeExpected(food), blocks: layOutTable(rows, [0, 560]) };
}

function createAmericanLabel(food: SampleFood, isLinear: boolean): SampleLabel {
  const factor = food.servingSize / 100;
  const [protein = 0, fat = 0, carbs = 0] = [food.protein, food.fat, food.carbs].map((grams) =>
    Math.round(grams * factor),
  );
  const kcal = Math.round((4 * protein + 9 * fat + 4 * carbs) / 10) * 10;
  const rows = [
    ['<b>Nutrition Facts</b>'],
    ['8 servings per container'],
    ['<b>Serving size</b>', `2/3 cup (${food.servingSize}g)`],
    ['Amount per serving'],
    ['<big><b>Calories</b></big>', `<big><b>${kcal}</b></big>`],
    ['', isLinear ? '' : '% Daily Value*'],
    [`<b>Total Fat</b> ${fat}g`, `${Math.round(fat / 0.78)}%`],
    [`Saturated Fat ${Math.floor(fat / 3)}g`, `${Math.floor(fat / 3) * 5}%`],
    ['Trans Fat 0g'],
    [`<b>Sodium</b> ${Math.round(food.salt * 400 * factor)}mg`, '7%'],
    [`<b>Total Carbohydrate</b> ${carbs}g`, `${Math.round(carbs / 2.75)}%`],
    [`Total Sugars ${Math.floor(carbs / 3)}g`],
    [`Includes ${Math.floor(carbs / 4)}g Added Sugars`, `${Math.floor(carbs / 4) * 2}%`],
    [`<b>Protein</b> ${protein}g`],
  ];
  const sentence = rows
    .map(([name, value = '']) => `${name} ${value.endsWith('%') ? `(${value} DV)` : value}`.trim())
    .filter(Boolean)
    .join(', ');
  const scaleAmount = (amount: number): number => roundTo(amount / factor, 2);
  return {
    language: 'en',
    expected: {
      kcal: scaleAmount(kcal),
      protein: scaleAmount(protein),
      fat: scaleAmount(fat),
      carbs: scaleAmount(carbs),
    },
    blocks: isLinear ? [{ text: sentence, left: 0, top: 0 }] : layOutTable(rows, [0, 560]),
  };
}

function createRussianLabel(
  food: SampleFood,
  layOut: (texts: Record<'protein' | 'fat' | 'carbs' | 'kcal' | 'kj', string>) => TextBlock[],
): SampleLabel {
  const expected = computeExpected({ ...food, fiber: 0 });
  const blocks = layOut({
    protein: formatWithComma(food.protein),
    fat: formatWithComma(food.fat),
    carbs: formatWithComma(food.carbs),
    kcal: String(expected.kcal),
    kj: String(Math.round(expected.kcal * 4.184)),
  });
  return { language: 'ru', expected, blocks };
}

/** The common ways to print nutrition figures. */
export const LABEL_LAYOUTS = {
  european: (food) => createTwoColumnLabel(food, false),
  servingFirst: (food) => createTwoColumnLabel(food, true),
  bilingual: createBilingualLabel,
  american: (food) => createAmericanLabel(food, false),
  americanLinear: (food) => createAmericanLabel(food, true),
  russianTable: (food) =>
    createRussianLabel(food, ({ protein, fat, carbs, kcal, kj }) =>
      layOutTable(
        [
          ['<b>Пищевая ценность на 100 г</b>'],
          ['Белки', `${protein} г`],
          ['Жиры', `${fat} г`],
          ['Углеводы', `${carbs} г`],
          ['Энергетическая ценность', `${kj} кДж / ${kcal} ккал`],
        ],
        [0, 520],
      ),
    ),
  russianHeadings: (food) =>
    createRussianLabel(food, ({ protein, fat, carbs, kcal }) =>
      layOutTable(
        [
          ['В 100 г продукта содержится:'],
          ['Белки, г', 'Жиры, г', 'Углеводы, г', 'Калорийность'],
          [protein, fat, carbs, `${kcal} ккал`],
        ],
        [0, 210, 420, 690],
      ),
    ),
  russianSentence: (food) =>
    createRussianLabel(food, ({ protein, fat, carbs, kcal, kj }) => [
      {
        left: 0,
        top: 0,
        text: `Состав: мука пшеничная, сахар, молоко 3,2% жирности, жир растительный, соль. Пищевая ценность в 100 г продукта (средние значения): белки – ${protein} г; жиры – ${fat} г; углеводы – ${carbs} г. Энергетическая ценность (калорийность): ${kj} кДж (${kcal} ккал). Хранить при температуре от 2 до 25 °C. Масса нетто 250 г.`,
      },
    ]),
  russianGenitive: (food) =>
    createRussianLabel(food, ({ protein, fat, carbs, kcal, kj }) => [
      {
        left: 0,
        top: 0,
        text: `<b>ПИЩЕВАЯ ЦЕННОСТЬ</b> (содержание в 100 г): жира ${fat} г, белка ${protein} г, углеводов ${carbs} г. <b>ЭНЕРГЕТИЧЕСКАЯ ЦЕННОСТЬ</b>, ккал/кДж: ${kcal}/${kj}. Срок годности 14 суток.`,
      },
    ]),
} satisfies Record<string, (food: SampleFood) => SampleLabel>;
