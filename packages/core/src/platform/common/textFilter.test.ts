import { expect, test } from 'vitest';
import { assertTextAllowed, findBlockedWord } from './textFilter';

test('inflected obscenities are found in any case and beside punctuation', () => {
  const texts = ['FUCKING diet!', 'you,bitch', 'Заёб', 'это пиздец.', 'НАХУЙ', 'мудаки'];
  expect(texts.filter((text) => !findBlockedWord(text))).toEqual([]);
});

test('foods, exercises and ordinary words that resemble an obscenity pass', () => {
  const words =
    `pork butt breast snatch jerk shiitake cocktail Scunthorpe snigger fagioli Niger хрен винегрет
    хлеб себе себя тебя небо учеба гребля колебания употреблять оскорблять бляшка страхуй худею
    скипидар мудрый мандарин подогреб вебинар Вебер серебро Ебург Ёбурге ебуржцы`.split(/\s+/);
  expect(words.filter(findBlockedWord)).toEqual([]);
});

test('the refusal names the word as it was typed', () => {
  expect(() => assertTextAllowed(['Анна', 'Ну это ПиЗдец, а не диета'])).toThrow(
    expect.objectContaining({ code: 'text_not_allowed', parameters: { word: 'ПиЗдец' } }),
  );
});
