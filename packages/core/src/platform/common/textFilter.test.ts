import { expect, test } from 'vitest';
import { hasBlockedWord } from './textFilter';

test('inflected obscenities are found in any case and beside punctuation', () => {
  const texts = ['FUCKING diet!', 'you,bitch', 'Заёб', 'это пиздец.', 'НАХУЙ', 'мудаки'];
  expect(texts.filter((text) => !hasBlockedWord(text))).toEqual([]);
});

test('foods, exercises and ordinary words that resemble an obscenity pass', () => {
  const words =
    `pork butt breast snatch jerk shiitake cocktail Scunthorpe snigger fagioli Niger хрен винегрет
    хлеб себе себя тебя небо учеба гребля колебания употреблять оскорблять бляшка страхуй худею
    скипидар мудрый мандарин подогреб вебинар Вебер серебро`.split(/\s+/);
  expect(words.filter(hasBlockedWord)).toEqual([]);
});
