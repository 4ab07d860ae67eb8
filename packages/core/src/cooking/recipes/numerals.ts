/** Compound numerals precede their parts. */
// prettier-ignore
const NUMERALS: readonly [string, number][] = [
  ['twenty[ -]five|двадцать пять', 25], ['thirty[ -]five|тридцать пять', 35], ['forty[ -]five|сорок пять', 45],
  ['two|a couple(?: of)?|дв[ае]|двух|двоих|пару', 2], ['three|три|тр[её]х|троих', 3], ['four|четыре|четверых', 4], ['five|пят[ьи]', 5],
  ['six|шест[ьи]|шестерых', 6], ['seven|сем[ьи]', 7], ['eight|восемь', 8], ['nine|девят[ьи]', 9], ['ten|десят[ьи]', 10],
  ['eleven|одиннадцат[ьи]', 11], ['thirteen', 13], ['fourteen', 14], ['sixteen', 16], ['eighteen', 18],
  ['twelve|двенадцат[ьи]', 12], ['fifteen|пятнадцат[ьи]', 15], ['twenty|двадцат[ьи]', 20], ['thirty|тридцат[ьи]', 30],
  ['forty|сорока?', 40], ['fifty|пятьдесят', 50], ['sixty', 60], ['ninety', 90],
];

const NUMERAL_PATTERNS = NUMERALS.map(
  ([words, value]) => [new RegExp(`(?<![a-zа-яё])(?:${words})(?![a-zа-яё])`, 'gi'), value] as const,
);

/** Writes the English and Russian numerals of `text`, from two up, as digits. */
export function convertNumeralsToDigits(text: string): string {
  return NUMERAL_PATTERNS.reduce(
    (result, [pattern, value]) => result.replace(pattern, String(value)),
    text,
  );
}
