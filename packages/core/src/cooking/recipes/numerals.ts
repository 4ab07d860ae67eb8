/** The patterns of 1 to 19. */
const SMALL_NUMERALS = `one|одн[уа]|один two|дв[ае]|двух|двоих|пару three|три|тр[её]х|троих
  four|четыре|четыр[её]х|четверых five|пят[ьи]|пятерых six|шест[ьи]|шестерых seven|сем[ьи]
  eight|восемь|восьми|восьмерых nine|девят[ьи] ten|десят[ьи] eleven|одиннадцат[ьи]
  twelve|двенадцат[ьи] thirteen|тринадцат[ьи] fourteen|четырнадцат[ьи] fifteen|пятнадцат[ьи]
  sixteen|шестнадцат[ьи] seventeen|семнадцат[ьи] eighteen|восемнадцат[ьи]
  nineteen|девятнадцат[ьи]`.split(/\s+/);
/** The patterns of 20 to 90. */
const TENS = `twenty|двадцат[ьи] thirty|тридцат[ьи] forty|сорока? fifty|пятьдесят|пятидесяти
  sixty|шестьдесят seventy|семьдесят eighty|восемьдесят ninety|девяносто`.split(/\s+/);

const NUMERAL = new RegExp(
  `(?<![a-zа-яё])(?:(${TENS.join('|')})(?:[ -](${SMALL_NUMERALS.slice(0, 9).join('|')}))?|(${SMALL_NUMERALS.slice(1).join('|')}))(?![a-zа-яё])`,
  'gi',
);

function findNumeralIndex(patterns: readonly string[], word = ''): number {
  return patterns.findIndex((pattern) => new RegExp(`^(?:${pattern})$`, 'i').test(word));
}

/** Writes the English and Russian numerals of `text`, from 2 to 99, as digits. */
export function convertNumeralsToDigits(text: string): string {
  return text
    .replace(/\ba couple(?: of)?\b/gi, '2')
    .replace(NUMERAL, (_, tens?: string, ones?: string, smallNumeral?: string) => {
      const tensValue = tens ? 10 * (findNumeralIndex(TENS, tens) + 2) : 0;
      return String(tensValue + findNumeralIndex(SMALL_NUMERALS, ones ?? smallNumeral) + 1);
    });
}
