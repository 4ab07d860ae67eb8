import type { Measure } from '../measures/readMeasure';
import { MEASURE_UNITS, type UnitDefinition } from '../measureUnits';
import { createTermLookup } from '../text/terms';
import { isContentWord, isPluralWord, type Word } from '../vocabulary/wordClasses';
import type { Lexicon } from './lexicon';
import { scanWords } from './scanWords';

/** By the word that makes the noun a vegetable rather than a spice or a stew. */
const findVegetableQualifier = createTermLookup({
  bell: 'pepper',
  pepper: 'chili chilies',
  болгарский: 'перец',
});
const SPICE_MARKER = /^(black|white|ground|crushed|черн.*|молот.*)$/;
const HERB_UNITS = ['bunch', 'handful', 'sprig', 'cup'];
const MIN_VEGETABLE_GRAMS = 30;

function isVegetableAmount(measure: Measure | null, isSpice: boolean): boolean {
  if (!measure) return false;
  if (measure.unit === null || measure.unit === 'piece')
    return isSpice || measure.quantity !== null;
  const { kind, grams = 0 }: UnitDefinition = MEASURE_UNITS[measure.unit];
  return isSpice && kind === 'mass' && grams * (measure.quantity ?? 1) >= MIN_VEGETABLE_GRAMS;
}

/** Adds the word that the amount implies: "2 peppers" and "перец 100 г" are bell peppers. */
export function resolveHomonym(
  words: readonly Word[],
  measure: Measure | null,
  lexicon: Lexicon,
): readonly Word[] {
  const [noun, ...otherNouns] = words.filter(isContentWord);
  if (noun?.text === 'coriander' && HERB_UNITS.includes(measure?.unit ?? ''))
    return [...scanWords('fresh', lexicon), ...words];
  const qualifier = noun && otherNouns.length === 0 && findVegetableQualifier(noun.term);
  if (!qualifier || words.some(({ text }) => SPICE_MARKER.test(text))) return words;
  const isSpice = qualifier !== 'pepper';
  if (!isPluralWord(noun) && !isVegetableAmount(measure, isSpice)) return words;
  const qualifierWords = scanWords(qualifier, lexicon);
  return isSpice ? [...qualifierWords, ...words] : [...words, ...qualifierWords];
}
