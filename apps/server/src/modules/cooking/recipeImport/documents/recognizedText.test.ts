import { expect, test } from 'vitest';
import { voteOnAmounts } from './amountVoting';
import { correctRecognizedText } from './ocrCorrections';
import { formatInReadingOrder, type RecognizedLine } from './readingOrder';

/** Lays `text` out in a monospaced font whose lines are two characters high. */
function createLine(text: string): RecognizedLine {
  const createBox = (x0: number, width: number) => ({ x0, x1: x0 + width, y0: 0, y1: 2 });
  const words = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    bbox: createBox(index, word.length),
  }));
  return { words, bbox: createBox(0, text.length) };
}

test('two columns between full-width lines are read one after the other', () => {
  const lines = [
    'A very simple omelette',
    'Ingredients    Method',
    '2 eggs         Beat the eggs',
    '5 g butter     and fry them.',
    'salt',
    'Best eaten straight away.',
  ];
  expect(formatInReadingOrder([lines.map(createLine)])).toBe(
    'A very simple omelette\nIngredients\n2 eggs\n5 g butter\nsalt\nMethod\nBeat the eggs\nand fry them.\nBest eaten straight away.',
  );
});

test('a table of foods and amounts is read by rows', () => {
  const lines = ['Flour      200 g', 'Milk       300 ml', 'Eggs       2'];
  expect(formatInReadingOrder([lines.map(createLine)])).toBe('Flour 200 g\nMilk 300 ml\nEggs 2');
});

test.each([
  ['e 2 carrots', '• 2 carrots'],
  ['«1 1/2 lemon', '• 1 1/2 lemon'],
  ['е Яблоки 3/4 кг', '• Яблоки 3/4 кг'],
  ['е ]1/4 ч. л. соли', '• 1/4 ч. л. соли'],
  ['• ДЧ. Л. СОЛИ', '• 4 Ч. Л. СОЛИ'],
  ['о 2 стакана молока', '• 2 стакана молока'],
  ['2 |b apples', '2 lb apples'],
  ['I cup rice', '1 cup rice'],
  ['Сахар ЗО г', 'Сахар 30 г'],
  ['I can make it ahead', 'I can make it ahead'],
])('recognized "%s" is corrected to "%s"', (text, expectedText) => {
  expect(correctRecognizedText(text)).toBe(expectedText);
});

test.each([
  ['15 tsp salt', ['12tspsalt', '1/2 tsp salt', '1/2tsp salt'], '1/2 tsp salt', false],
  ['% cup butter', ['3% cup butter', '3/4cupbutter', '3/4 cupbutter'], '3/4 cup butter', false],
  [
    '1% cups flour',
    ['11/2 cups flour', '11/2cupsflour', '112cupsflour'],
    '1 1/2 cups flour',
    false,
  ],
  ['Сода — 1 ч. л.', ['Cona—y24.n.', 'Cona 1/24.n.', 'Cona-1/24.n.'], 'Сода — 1/2 ч. л.', false],
  ['12 ч. л. соли', ['124..co'], '12 ч. л. соли', false],
  ['1 cup 2% milk', ['1cup2%milk', '1 cup 2% milk', '1cup 2%milk'], '1 cup 2% milk', false],
  ['Молоко 3,2% — 200 мл', ['MonoKo3,2%-200Mn'], 'Молоко 3,2% — 200 мл', false],
  [
    'Bake at 180/350 for 20-25 min',
    ['Bakeat180/350for20-25min'],
    'Bake at 180/350 for 20-25 min',
    false,
  ],
  [
    '200g/7oz salt and/or pepper',
    ['200g/7ozsaltand/orpepper'],
    '200g/7oz salt and/or pepper',
    false,
  ],
  [
    'Heat to 180C/350F in a 9" tin',
    ['Heatto180C/350Fina9"tin'],
    'Heat to 180C/350F in a 9" tin',
    false,
  ],
  ['Y cup milk', ['% cup milk', '1/cupmilk', 'y cup milk'], '1/2 cup milk', true],
])('the amounts of "%s" and %j are voted on', (wordText, latinTexts, text, isDoubtful) => {
  expect(voteOnAmounts(wordText, latinTexts)).toMatchObject({ text, isDoubtful });
});
