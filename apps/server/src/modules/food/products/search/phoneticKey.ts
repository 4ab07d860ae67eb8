const CYRILLIC_LETTERS = 'абвгдежзийклмнопрстуфхцчшщъыьэюя';
// prettier-ignore
const LATIN_EQUIVALENTS = [
  'a', 'b', 'v', 'g', 'd', 'e', 'zh', 'z', 'i', 'i', 'k', 'l', 'm', 'n', 'o', 'p', 'r', 's', 't',
  'u', 'f', 'h', 'ts', 'ch', 'sh', 'sch', '', 'i', '', 'e', 'iu', 'ia',
];

/** Applied in order. The digit 4 stands for "ch", which the rules for "c" must not change. */
const SOUND_RULES: readonly [RegExp, string][] = [
  [/t?ch/g, '4'],
  [/ph/g, 'f'],
  [/kh/g, 'h'],
  [/(?<=[gt])h/g, ''],
  [/dzh/g, 'j'],
  [/qu/g, 'kv'],
  [/c(?=[eiy])/g, 's'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/t?z(?!h)|(?<=n)ts/g, 's'],
  [/ee|[yj]/g, 'i'],
  [/ai/g, 'ei'],
  [/oo/g, 'u'],
  [/(.)\1+/g, '$1'],
  [/(?<=..[^aeiou])e(?=s?$)/g, ''],
];

const KEY_ALPHABET = [...'abdefghiklmnoprstuv4'];

/** Maps the spellings of one sound, in either alphabet, to one key: "nutella" and «нутелла». */
export function computePhoneticKey(word: string): string {
  const latinWord = word.replace(
    /[а-я]/g,
    (letter) => LATIN_EQUIVALENTS[CYRILLIC_LETTERS.indexOf(letter)] ?? letter,
  );
  return SOUND_RULES.reduce((key, [pattern, sound]) => key.replace(pattern, sound), latinWord);
}

/** Lists the keys that one insertion, deletion, substitution or transposition makes of `key`. */
export function listAdjacentKeys(key: string): string[] {
  const keys = new Set<string>();
  for (let index = 0; index <= key.length; index++) {
    const [prefix, suffix] = [key.slice(0, index), key.slice(index)];
    keys.add(prefix + suffix.slice(1));
    keys.add(prefix + suffix.charAt(1) + suffix.charAt(0) + suffix.slice(2));
    for (const letter of KEY_ALPHABET)
      keys.add(prefix + letter + suffix).add(prefix + letter + suffix.slice(1));
  }
  return [...keys];
}
