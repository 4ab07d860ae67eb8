type Gender = 'masculine' | 'feminine' | 'neuter';
type CountCategory = 'one' | 'few' | 'many' | 'fraction';

const ADJECTIVE =
  /^([а-яё-]{3,}?)(ый|ий|ой|ей|ая|яя|ую|юю|ое|ее|ые|ие|ых|их|ого|его|ыми?|ими?|ом|ем)$/;
const END_STRESSED_STEM = /(больш|молод|сыр|сух|отварн|мясн)$/;
const NOUN_FORM_INDEXES: Record<CountCategory, number> = { one: 0, few: 1, fraction: 1, many: 2 };
const ACCUSATIVE_FORM_INDEX = 3;
const HARD_ENDINGS: Record<Gender, Record<CountCategory, string>> = {
  masculine: { one: 'ый', few: 'ых', many: 'ых', fraction: 'ого' },
  feminine: { one: 'ая', few: 'ые', many: 'ых', fraction: 'ой' },
  neuter: { one: 'ое', few: 'ых', many: 'ых', fraction: 'ого' },
};
/** The adjective endings of the forms that `listObliqueForms` returns. */
const OBLIQUE_ENDINGS = ['ым', 'ыми', 'ом', 'ых'];
const SOFT_VOWELS: Record<string, string> = { ы: 'и', а: 'я', о: 'е', у: 'ю' };

export function isAdjective(word: string): boolean {
  return ADJECTIVE.test(word);
}

function getCountCategory(count: number): CountCategory {
  if (!Number.isInteger(count)) return 'fraction';
  const lastDigit = count % 100 >= 11 && count % 100 <= 14 ? 0 : count % 10;
  if (lastDigit === 1) return 'one';
  return lastDigit >= 2 && lastDigit <= 4 ? 'few' : 'many';
}

function getGender([nominative = '', genitive = '']: readonly string[]): Gender {
  if (/[ыи]$/.test(genitive)) return 'feminine';
  return nominative.endsWith('о') ? 'neuter' : 'masculine';
}

/** Derives the instrumental singular and plural, then the prepositional singular and plural. */
export function listObliqueForms(forms: readonly string[]): string[] {
  const [nominative = '', genitive = ''] = forms;
  const stem = genitive.slice(0, -1);
  const isSoft = /[ья]$/.test(nominative);
  const vowel = isSoft || /(?:иц|рц)$/.test(stem) ? 'е' : 'о';
  const feminineEnding = nominative.endsWith('ь') ? 'ью' : `${vowel}й`;
  const instrumentalEnding = getGender(forms) === 'feminine' ? feminineEnding : `${vowel}м`;
  return [instrumentalEnding, isSoft ? 'ями' : 'ами', 'е', isSoft ? 'ях' : 'ах'].map(
    (ending) => stem + ending,
  );
}

/** Returns the form of `noun` for `category`, in the same case, and the ending of its adjectives. */
function selectNounForm(
  noun: string,
  forms: readonly string[],
  category: CountCategory,
  isObject: boolean,
): [string | undefined, string | undefined] {
  const gender = getGender(forms);
  const obliqueForms = listObliqueForms(forms);
  const obliqueIndex = obliqueForms.indexOf(noun);
  if (obliqueIndex >= 0 && category !== 'fraction') {
    const index = obliqueIndex - (obliqueIndex % 2) + Number(category !== 'one');
    return [
      obliqueForms[index],
      gender === 'feminine' && category === 'one' ? 'ой' : OBLIQUE_ENDINGS[index],
    ];
  }
  const accusative = isObject && category === 'one' && forms[ACCUSATIVE_FORM_INDEX];
  return accusative
    ? [accusative, 'ую']
    : [forms[NOUN_FORM_INDEXES[category]], HARD_ENDINGS[gender][category]];
}

/** Gives `adjective` the variant of `hardEnding` that its stem takes. */
function replaceEnding(adjective: string, hardEnding: string): string {
  const [, stem = adjective, ending = ''] = ADJECTIVE.exec(adjective) ?? [];
  const isEndStressed = END_STRESSED_STEM.test(stem);
  if (hardEnding === 'ый' && isEndStressed) return `${stem}ой`;
  const vowel = hardEnding.charAt(0);
  const isSoft =
    (stem.endsWith('н') && /^[иеяю]/.test(ending)) ||
    (vowel === 'ы' && /[гкхжшчщ]$/.test(stem)) ||
    (vowel === 'о' && /[жшчщ]$/.test(stem) && !isEndStressed);
  return stem + (isSoft ? (SOFT_VOWELS[vowel] ?? vowel) : vowel) + hardEnding.slice(1);
}

/** Makes the noun at `nounIndex`, which has `nounForms`, and the adjectives before it agree with `count`. */
export function inflectRussianPhrase(
  words: readonly string[],
  nounIndex: number,
  nounForms: readonly string[],
  count: number,
  isObject: boolean,
): string[] {
  const [noun, ending = ''] = selectNounForm(
    words[nounIndex] ?? '',
    nounForms,
    getCountCategory(count),
    isObject,
  );
  return words.map((word, index) => {
    if (index < nounIndex) return replaceEnding(word, ending);
    return index === nounIndex ? (noun ?? word) : word;
  });
}
