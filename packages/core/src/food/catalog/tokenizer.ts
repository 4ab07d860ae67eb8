import { normalizeText } from '../../platform/common/text';

const MIN_STEM_LENGTH = 3;

/** Forms that the suffix rules would separate from their lemma or merge with another word. */
const IRREGULAR_FORMS: Record<string, string> = {
  leaf: 'leaves',
  loaf: 'loaves',
  half: 'halves',
  pate: 'pate pates',
  bare: 'bare',
  bitters: 'bitters',
  code: 'code',
  pasty: 'pasty pasties',
  frosty: 'frosty',
  grande: 'grande',
  гранде: 'гранде',
  cane: 'cane canes',
  mace: 'mace',
  кето: 'кето',
  палома: 'палома паломы палому',
  яйц: 'яиц яичко яичка яички',
  чай: 'чая чаю чаем чае чаи',
  щи: 'щей щам щами щах',
  уха: 'ухи ухе уху ухой',
  соя: 'сои сое сою соей',
  лед: 'льда льду льдом',
  лен: 'льна льну льном',
  угр: 'угорь',
  овс: 'овес',
  семен: 'семя семян',
  салями: 'салями',
  эдамаме: 'эдамаме',
  питахайя: 'питахайя питахайи питахайю',
  содовая: 'содовая содовой содовую',
  сырой: 'сырой сырая сырое сырые сырого сырую сырых сырым сырыми',
  печенье:
    'печенье печенья печеньем печений печеньями печенька печеньки печеньку печенек печенькой печеньками',
  печень: 'печень печени печенью',
  варенье: 'варенье варенья вареньем варенью',
  соленья: 'соленье соленья солений соленьями',
};

const IRREGULAR_STEMS = new Map(
  Object.entries(IRREGULAR_FORMS).flatMap(([stem, forms]) =>
    forms.split(' ').map((form) => [form, stem] as const),
  ),
);

const RUSSIAN_ENDINGS = new Set(
  'ами ями ыми ими ого его ому ему ов ев ом ем ам ям ах ях ым им ых их а е и й о у ы ь э ю я'.split(
    ' ',
  ),
);

/** Words that never distinguish two foods. "Without" and "без" do, so they are absent. */
const STOP_WORDS = new Set('a an and in of on the with в во для и из на по с со'.split(' '));

function removeRussianEndings(word: string): string {
  for (let length = Math.min(3, word.length - MIN_STEM_LENGTH); length > 0; length--) {
    if (RUSSIAN_ENDINGS.has(word.slice(-length)))
      return removeRussianEndings(word.slice(0, -length));
  }
  return word;
}

function stemRussianWord(word: string): string {
  const stem = removeRussianEndings(word).replace(/ь/g, '');
  // Drops a possible fleeting vowel from every form: огурец and огурца, сосисок and сосиска.
  return stem.length > 4 ? stem.replace(/[ео]([кцнл])$/, '$1') : stem;
}

function stemEnglishWord(word: string): string {
  const singular = word.length > MIN_STEM_LENGTH ? word.replace(/([^s])s$/, '$1') : word;
  // Merges berry with berrie(s), tomato with tomatoe(s) and peach with peache(s).
  return singular.length > MIN_STEM_LENGTH
    ? singular.replace(/e$/, '').replace(/y$/, 'i')
    : singular;
}

/**
 * Removes number and case endings from a word returned by `tokenizeText`. Derivational suffixes
 * stay, because they distinguish foods: "dressing" from "dressed", "сырник" from "сыр".
 */
export function stemWord(word: string): string {
  return IRREGULAR_STEMS.get(word) ?? (word >= 'а' ? stemRussianWord(word) : stemEnglishWord(word));
}

/** Splits `text` into normalized words and numbers. Numbers use `.` as the decimal mark. */
export function tokenizeText(text: string): string[] {
  return (
    normalizeText(text.normalize('NFC'))
      .replace(/['’`]/g, '')
      .replace(/(\d),(?=\d)/g, '$1.')
      .match(/[a-z]+|[а-я]+|\d+(?:\.\d+)?/g) ?? []
  );
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}
