import { resolveHomonym } from '../matching/homonyms';
import type { Lexicon } from '../matching/lexicon';
import { scanWords } from '../matching/scanWords';
import type { Measure } from '../measures/readMeasure';
import { isCyrillic } from '../text/terms';
import { joinWords } from '../text/tokens';
import type { Word } from '../vocabulary/wordClasses';
import { CAN_WORD, hasWord } from './lineWords';

interface ImpliedName {
  name: RegExp;
  /** Matches the key of the line's unit, a colon and the words of the line. */
  context?: RegExp;
  meaning: string;
}

/** Names that mean another food in a recipe than in a meal, or with a certain unit or purpose. */
const IMPLIED_NAMES: readonly ImpliedName[] = [
  {
    name: /stock|broth|бульон/,
    context: /^cube:|^:.*(cube|\bpots?\b|кубик)/,
    meaning: 'bouillon cube',
  },
  { name: /^(lasagn|лазань)/, context: /^(leaf|sheet):/, meaning: 'lasagna sheets' },
  { name: /^масл[оа]$/, context: /^(ml|l|glass):|жар|фритюр/, meaning: 'vegetable oil' },
  { name: /^(diced|chopped) tomato(es)?$/, context: /^(cup|tbsp)?:(?!.*\bcan)/, meaning: 'tomato' },
  { name: /^(skinless )?boneless (skinless )?chicken$/, meaning: 'chicken thigh' },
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
  { name: /semi[ -]*dried tomato/, meaning: 'sun-dried tomatoes in oil' },
  {
    name: /tuna( steaks?)?$/,
    context: /^(?!.*\b(can|tin|oil|brine|drain)).*(lean|steak|sashimi|sushi|loin)/,
    meaning: 'raw tuna',
  },
  { name: /(eating|dessert|cooking|crisp) apples?$/, meaning: 'apple' },
  { name: /^(curry|карри)$/, context: /^(tsp|tbsp|pinch):|вкусу/, meaning: 'curry powder' },
  {
    name: /(dry|dried) (whole )?(red|kashmiri|thai) chil\w+( peppers?)?$/,
    meaning: 'chile de arbol',
  },
  { name: /^green shallots?$/, meaning: 'green onion' },
  { name: /^(onions?|лука?( репчатый)?)$/, context: /^bunch:/, meaning: 'green onion' },
  { name: /delicata/, meaning: 'acorn squash' },
  { name: /branston|sandwich pickle/, meaning: 'sweet relish' },
  { name: /egg mayo/, meaning: 'mayonnaise' },
  { name: /pickle chips$/, meaning: 'pickle' },
  { name: /^(red |white )?chicory$/, meaning: 'belgian endive' },
  { name: /cordial$/, meaning: 'simple syrup' },
  { name: /^coriander$/, context: /^(package|bunch|handful):|chopped/, meaning: 'cilantro' },
  { name: /^(barbecued|bbq) chicken$/, meaning: 'rotisserie chicken' },
  { name: /^((thick|fresh|plain|sour|whisked|beaten) )*(curds?|dahi)$/, meaning: 'yogurt' },
  { name: /hung (curd|yogh?urt)$/, meaning: 'full fat greek yogurt' },
  // Indian dishes are named after their main ingredient.
  { name: /^(?!.*(cooked|boiled)).*(toor|tuvar|arhar) dh?a?al$/, meaning: 'dry pigeon peas' },
  { name: /^(?!.*(cooked|boiled)).*(moong|mung) dh?a?al$/, meaning: 'dry mung beans' },
  { name: /^(?!.*(cooked|boiled)).*masoor dh?a?al$/, meaning: 'red lentils' },
  { name: /^(?!.*(cooked|boiled)).*chana dh?a?al$/, meaning: 'dry split peas' },
  { name: /rajma$/, meaning: 'kidney beans' },
  { name: /(kabuli|kala|white) chana$/, meaning: 'chickpeas' },
  { name: /poha$/, meaning: 'flattened rice' },
  { name: /bhindi$/, meaning: 'okra' },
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
    ({ name, context }) => name.test(nameText) && (context?.test(contextText) ?? true),
  );
  if (implied) return scanWords(implied.meaning, lexicon);
  const words = resolveHomonym(nameWords, measure, lexicon);
  if (!hasWord(lineWords, CAN_WORD)) return words;
  return [
    ...scanWords(isCyrillic(nameText) ? 'консервированный' : 'canned', lexicon),
    ...words.filter(({ text }) => text !== 'roasted'),
  ];
}
