import { describe, expect, test } from 'vitest';
import { stemWord, tokenizeText } from './tokenizer';

function countStems(text: string) {
  return new Set(tokenizeText(text).map(stemWord)).size;
}

describe('tokenizeText', () => {
  test.each([
    ['Свёкла, ВАРЁНАЯ', ['свекла', 'вареная']],
    ['Свёкла и чай'.normalize('NFD'), ['свекла', 'и', 'чай']],
    ['Молоко 3,2%', ['молоко', '3.2']],
    ['Crème brûlée', ['creme', 'brulee']],
    ['Shepherd’s pie', ['shepherds', 'pie']],
    [' 🍎 -- ', []],
  ])('normalizes %j', (text, expected) => {
    expect(tokenizeText(text)).toEqual(expected);
  });
});

describe('stemWord', () => {
  test.each([
    'tomato tomatoes',
    'berry berries',
    'cookie cookies',
    'peach peaches',
    'pie pies',
    'loaf loaves',
    'банан банана бананы бананов бананами',
    'огурец огурца огурцы огурцов огурцом',
    'сосиска сосиски сосисок сосиской',
    'сарделька сарделек',
    'яйцо яйца яиц яйцом',
    'плов плова пловом',
    'морковь моркови морковью',
    'оладьи оладий оладьями',
    'чай чая чаем',
    'щи щей',
    'жареный жареная жареного жареными',
  ])('gives one stem to "%s"', (forms) => {
    expect(countStems(forms)).toBe(1);
  });

  test.each([
    'сыр сырой',
    'печень печенье',
    'варенье варёный',
    'сало салями',
    'сода содовая',
    'pate pat',
  ])('keeps "%s" apart', (words) => {
    expect(countStems(words)).toBe(2);
  });
});
