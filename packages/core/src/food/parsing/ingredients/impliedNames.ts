import { resolveHomonym } from '../matching/homonyms';
import type { Lexicon } from '../matching/lexicon';
import { scanWords } from '../matching/scanWords';
import type { Measure } from '../measures/readMeasure';
import { isCyrillic } from '../text/terms';
import type { Word } from '../vocabulary/wordClasses';
import { CAN_WORD, hasWord, joinWords } from './lineWords';

interface ImpliedName {
  name: RegExp;
  /** Matches the key of the line's unit, a colon and the words of the line. */
  context: RegExp;
  meaning: string;
}

/** Names that mean another food with a certain unit or purpose. */
const IMPLIED_NAMES: readonly ImpliedName[] = [
  { name: /stock|broth|бульон/, context: /^cube:|^:.*(cube|кубик)/, meaning: 'bouillon cube' },
  { name: /^(lasagn|лазань)/, context: /^(leaf|sheet):/, meaning: 'lasagna sheets' },
  { name: /^масл[оа]$/, context: /^(ml|l|glass):|жар|фритюр/, meaning: 'vegetable oil' },
  { name: /^(diced|chopped) tomato(es)?$/, context: /^(cup|tbsp)?:(?!.*\bcan)/, meaning: 'tomato' },
  { name: /^(skinless )?boneless (skinless )?chicken$/, context: /:/, meaning: 'chicken thigh' },
  {
    name: /^(?!.*buttermilk)(\w+ )?biscuits$/,
    context: /^g:(?!.*(chocolate|savoiardi|sponge))/,
    meaning: 'digestive biscuit',
  },
  {
    name: /^(?!.*sweet).*(fries|french fried potatoes)$/,
    context: /frozen|bag/,
    meaning: 'oven fries',
  },
  {
    name: /sun ?dried tomato/,
    context: /in (olive )?oil|oil - packed|drained/,
    meaning: 'sun-dried tomatoes in oil',
  },
];

/** Returns the name that `nameWords` have in their line: a can holds the canned food. */
export function resolveImpliedName(
  nameWords: readonly Word[],
  measure: Measure | null,
  lineWords: readonly Word[],
  lexicon: Lexicon,
): readonly Word[] {
  const nameText = joinWords(nameWords);
  const contextText = `${measure?.unit ?? ''}:${joinWords(lineWords)}`;
  const implied = IMPLIED_NAMES.find(
    ({ name, context }) => name.test(nameText) && context.test(contextText),
  );
  if (implied) return scanWords(implied.meaning, lexicon);
  const words = resolveHomonym(nameWords, measure, lexicon);
  if (!hasWord(lineWords, CAN_WORD)) return words;
  return [
    ...scanWords(isCyrillic(nameText) ? 'консервированный' : 'canned', lexicon),
    ...words.filter(({ text }) => text !== 'roasted'),
  ];
}
