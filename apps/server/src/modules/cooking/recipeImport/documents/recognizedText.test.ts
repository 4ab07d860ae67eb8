import { expect, test } from 'vitest';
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
  ['¥2 cup oil', '½ cup oil'],
  ['I cup rice', '1 cup rice'],
  ['Сахар ЗО г', 'Сахар 30 г'],
  ['I can make it ahead', 'I can make it ahead'],
])('recognized "%s" is corrected to "%s"', (text, expectedText) => {
  expect(correctRecognizedText(text)).toBe(expectedText);
});
