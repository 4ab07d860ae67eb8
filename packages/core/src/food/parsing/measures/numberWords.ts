import { createTermLookup, splitWordList } from '../text/terms';

function createValueMap(entries: [value: number, words: string][]): ReadonlyMap<string, number> {
  return new Map(
    entries.flatMap(([value, words]) => splitWordList(words).map((word) => [word, value] as const)),
  );
}

export const CARDINAL_WORDS = createValueMap([
  [1, 'one один одна одно одну одного одной одним'],
  [2, 'two два две двух двумя двое'],
  [3, 'three три трех тремя трое'],
  [4, 'four четыре четырех четырьмя'],
  [5, 'five пять пяти пятью'],
  [6, 'six шесть шести шестью'],
  [7, 'seven семь семи'],
  [8, 'eight восемь восьми'],
  [9, 'nine девять девяти'],
  [10, 'ten десять десяти десятью'],
  [11, 'eleven одиннадцать'],
  [12, 'twelve двенадцать двенадцати'],
  [13, 'thirteen тринадцать'],
  [14, 'fourteen четырнадцать'],
  [15, 'fifteen пятнадцать пятнадцати'],
  [16, 'sixteen шестнадцать'],
  [17, 'seventeen семнадцать'],
  [18, 'eighteen восемнадцать'],
  [19, 'nineteen девятнадцать'],
  [20, 'twenty двадцать двадцати'],
  [30, 'thirty тридцать тридцати'],
  [40, 'forty сорок сорока'],
  [50, 'fifty пятьдесят пятидесяти полтинник'],
  [60, 'sixty шестьдесят шестидесяти'],
  [70, 'seventy семьдесят семидесяти'],
  [80, 'eighty восемьдесят восьмидесяти'],
  [90, 'ninety девяносто девяноста'],
  [100, 'hundred сто ста сотка сотку соточка соточку'],
  [200, 'двести двухсот'],
  [300, 'триста трехсот'],
  [400, 'четыреста четырехсот'],
  [500, 'пятьсот пятисот'],
  [600, 'шестьсот'],
  [700, 'семьсот'],
  [800, 'восемьсот'],
  [900, 'девятьсот'],
]);

/** Words that stand alone or multiply a preceding number: "half", "two thirds", "2 dozen". */
export const FACTOR_WORDS = createValueMap([
  [1 / 8, 'eighth eighths'],
  [1 / 4, 'quarter quarters fourth fourths четверть четверти четвертинка четвертинку'],
  [1 / 3, 'third thirds треть трети'],
  [1 / 2, 'half пол половина половину половины половиной половинка половинку половинки половинкой'],
  [1.5, 'полтора полторы полутора'],
  [2, 'couple pair пара пару пары парой парочка парочку'],
  [3, 'few several несколько нескольких несколькими'],
  [10, 'десяток десятка'],
  [12, 'dozen дюжина дюжину дюжины'],
]);

const findMultiplierText = createTermLookup({ '2': 'double двойной', '3': 'triple тройной' });

/** Returns the factor of "a double portion" or "тройной эспрессо". */
export function findMultiplier(term: string): number | undefined {
  const text = findMultiplierText(term);
  return text && Number(text);
}
