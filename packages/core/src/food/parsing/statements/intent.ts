import { readQuantity } from '../measures/quantities';
import { isEatingVerb } from '../vocabulary/circumstances';
import type { Statement } from './statements';

const WISH =
  / (wanted|would (love|like)|(should|could) have|(were|was|ran|sold) out of|offered|предлагали|craved|fancied|considered|tempted|planned|planning|(thought|thinking) (about|of)|(was|were) (going to|gonna)|felt like|(almost|nearly) (had|ate|got|ordered|bought)|(?<!(my|a|the|sweet) )craving|хотел[аи]?|хотелось|собирал(ся|ась)|думал[аи]?|планировал[аи]?|чуть не) /;
const OTHER_EATER =
  /^ (\S+ )?(my |the |мой |моя )?(wife|husband|partner|kids?|son|daughter|friends?|he|she|they|everyone( else)?|муж|жена|сын|дочь|дочка|ребенок|дети|подруга|друг|он|она|они) (had|ate|got|ordered|drank|(съ)?ел[аи]?|взял[аи]?|заказал[аи]?|(вы)?пил[аи]?) /;
const REFUSAL =
  / (threw out|tossed out|gave (my|the) .* to|отказал(ся|ась)|выбросил[аи]?|выкинул[аи]?|пропустил[аи]?) /;
const DENIAL =
  / (didnt|did not|resisted|не (стал|взял|съел)[аи]?|удержал(ся|ась))( (take|eat|have|get))?( (any|it|one))? $/;
const CONTRAST = /^ (but|so|но|а|поэтому) | (instead|ended up|settled|в итоге) /;
const LEFTOVER = / (left|leaving|оставил[аи]?|отдал[аи]?|не доел[аи]?|не допил[аи]?) /;
const HALVED = / ((shared|split) (?!a meal)(a|an|the|it|with)|на двоих|пополам) /;
const UNATTACHED_WORD = /(^ (and|и)( an?)?| no| without( the)?) \S+ $/;
const VAGUE_NOUN = /^(things?|stuff)$/;
const VAGUE_AMOUNT =
  / (finish|lots|loads|a lot|tons?|too (much|many)|buffet|много|куч[ау]|не доел[аи]?|не допил[аи]?) /;

/** The share of the foods in `statement`, or else of the food before it, that the user ate. */
export interface EatenShare {
  statement: Statement;
  share: number;
  isCertain: boolean;
}

function hasEatingVerb({ words }: Statement): boolean {
  return words.some(({ text }) => isEatingVerb(text));
}

/** Lists the statements about food that the user did not eat: "wanted pizza but had a salad". */
export function listUneatenStatements(statements: readonly Statement[]): Statement[] {
  const lastFoodIndex = statements.findLastIndex(({ hasFood }) => hasFood);
  const lastContrastIndex = statements.findLastIndex(
    (statement, index) =>
      index <= lastFoodIndex && (CONTRAST.test(statement.text) || hasEatingVerb(statement)),
  );
  let isUneaten = false;
  return statements.filter((statement, index) => {
    const { text, hasFood } = statement;
    const isContinued =
      isUneaten && /^ (and|и) /.test(text) && !hasEatingVerb(statement) && !/ (i|я) /.test(text);
    isUneaten =
      hasFood &&
      (isContinued ||
        OTHER_EATER.test(text) ||
        REFUSAL.test(text) ||
        ((index < lastContrastIndex || DENIAL.test(statements[index + 1]?.text ?? '')) &&
          WISH.test(text)));
    return isUneaten;
  });
}

/** Reads "only ate half", "shared a pizza" and the wishes and vague amounts that need a review. */
export function readEatenShare(statement: Statement): EatenShare | null {
  const { words, text, hasFood } = statement;
  const isLeftover = LEFTOVER.test(text);
  const hasOnlyProse = words.every(
    (word, index) => word.wordClass === 'filler' || readQuantity(words, index) !== null,
  );
  if (
    hasOnlyProse &&
    (isLeftover || hasEatingVerb(statement) || / (only|finished|только) /.test(text))
  ) {
    const fraction = words.map((_, index) => readQuantity(words, index)?.value).find(Boolean) ?? 1;
    if (fraction < 1)
      return { statement, share: isLeftover ? 1 - fraction : fraction, isCertain: true };
  }
  if (HALVED.test(text)) return { statement, share: 0.5, isCertain: false };
  const isVagueFood = words.some(
    (word, index) => VAGUE_NOUN.test(word.text) && words[index - 1]?.wordClass === 'content',
  );
  // The grammar attaches the last word of "beer and a shot" or "pizza no crust" to no food.
  const lastWord = words.at(-1);
  const isUnattached =
    UNATTACHED_WORD.test(text) &&
    ((lastWord?.wordClass === 'variant' && !/^(skin|peel|fat|fried)$/.test(lastWord.text)) ||
      /^(shot|pint|glass|slice)s?$/.test(lastWord?.text ?? ''));
  return isVagueFood ||
    isUnattached ||
    VAGUE_AMOUNT.test(text) ||
    (hasFood && (isLeftover || WISH.test(text)))
    ? { statement, share: 1, isCertain: false }
    : null;
}
