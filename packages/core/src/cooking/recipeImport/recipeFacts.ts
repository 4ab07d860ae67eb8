import { sumBy } from '../../platform/common/numbers';
import { DURATION_PART, parseMinutes } from '../recipes/durations';
import { convertNumeralsToDigits } from '../recipes/numerals';
import { splitSentences } from '../recipes/sentences';
import type { ExtractedRecipe } from './extractedRecipe';

const THREE_LETTERS = new RegExp(String.raw`\p{L}{3}`, 'u');

export type RecipeYield = Pick<ExtractedRecipe, 'servings' | 'hasServingsRange'>;

const MAX_FACT_LINE_LENGTH = 140;
const DURATION = String.raw`((?:(?:about|около|примерно|~) ?)?(?:\d{1,4} ?[-–] ?)?(?:(?:(?:[-–]|to|до) ?)?${DURATION_PART}\.? ?){1,4})`;
const SEPARATOR = String.raw`[\s:—–-]{0,4}`;
const MEASURE = String.raw` ?(?:k?g|gr|grams?|m?l|lit(?:er|re)s?|oz|lbs?|k?cal(?:ories)?|kj|к?г|гр|грамм\p{L}*|м?л|литр\p{L}*|ккал)(?!\p{L})`;
const RANGE_SEPARATOR = ' ?(?:[-–—]|to|or|или) ?';
/** A whole number that is not a mass, a volume or an energy. */
const COUNT = String.raw`(?<!\d[.,]?)(\d{1,3})(?:\.0+)?(?![.,]?\d|${MEASURE})(?:${RANGE_SEPARATOR}\d{1,3})?`;

/** "Cook 55 min" is a fact in a list of facts, and otherwise an instruction. */
const LISTED_STAGE = String.raw`(?:cook(?:ing)?|bake|baking|chill|rest)(?:(?<=(?:[·|•] ?|prep.{4,30})\p{L}{4,7})|(?=[^·|•]{4,20}[·|•]))`;

const TOTAL_TIME = new RegExp(
  String.raw`(?:total(?: time)?|ready in|takes|(?:^\P{L}*|(?<=[·|•,;] ?))time|общее время|готовится|(?<!активное )время(?: приготовления| готовки)?)${SEPARATOR}${DURATION}`,
  'giu',
);
const PARTIAL_TIME = new RegExp(
  String.raw`(?:(?:prep(?:aration)?|cook(?:ing)?|baking|active|rest(?:ing)?|chill(?:ing)?)(?: time|:)|prep(?:aration)?|hands-on(?: time)?|${LISTED_STAGE}|активное время|(?:время )?(?:подготовк[аи]|готовка|выпечк[аи]|приготовление:))${SEPARATOR}${DURATION}(?:(?:\+|plus) \p{L}+ing)?`,
  'giu',
);
/** An unlabelled duration that fills one segment of a line, as in "Serves 4, 50 minutes". */
const BARE_TIME = new RegExp(
  String.raw`(?:^|[,;|·•⏰⏱🕐🕒]\uFE0F? ?)${DURATION}(?=$|[,;|·•👥🍽])`,
  'giu',
);
const SERVINGS = new RegExp(
  String.raw`(?:serves|feeds|servings?|yields?|makes|portions?|(?:количество |кол-во )?порци[ийя])${SEPARATOR}(?:about )?${COUNT}(?: \p{L}+$| servings| people)?` +
    String.raw`|(?:(?:for|на|выход:?) )?${COUNT} (?:servings?|portions?|people|persons?|порц[а-я]*\.?|персон[а-я]*|человека?)`,
  'giu',
);

/** A figure of one serving or of the whole dish, such as "Per serving: 350" or "Выход 900 г". */
const SERVING_FIGURE = new RegExp(
  String.raw`(?:per (?:serving|portion)|в (?:одной |1 )?порции)${SEPARATOR}\d[\d.,]*(?:${MEASURE})?` +
    String.raw`|(?<!\d )(?:serving|portion|yields?|makes|выход|порци[ия])${SEPARATOR}\d[\d.,]*${MEASURE}`,
  'giu',
);
const YIELD_LINE = /^(?:yields?|makes):? (?:about )?(?:\d|one |an? )[^.!·|•]{0,50}$/i;
const FIRST_COUNT = new RegExp(String.raw`^\D*${COUNT}`, 'iu');
const DOZENS =
  /(?:(\d{1,2}(?:\.5)?)( ?½| 1\/2)?(?: ?(?:[-–]|to) ?\d{1,2})?[ -]|(half(?: a)?[ -]|пол))?(?:dozen|дюжин|(десят[ко]))/iu;
const PIECE_COUNT = new RegExp(
  String.raw`${COUNT} (?:\p{L}+ )?(?:slices|pieces|squares|bars|wedges|кус[а-я]+|ломт[а-я]+)`,
  'iu',
);
/** A yield without a noun, such as «на двоих». */
const COLLECTIVE_YIELD = new RegExp(String.raw`^на \p{L}+[иы]х(?! \p{L})`, 'iu');
const SPELLED_OUT_YIELD = new RegExp(
  String.raw`(?<=^|[.·|•,] )(?:serves|feeds|makes) \p{L}+(?: (?:to|or) \p{L}+)?|^на \p{L}+(?= порци| человек)`,
  'iu',
);
/** Captures the duration and the stage of "plus 25 min baking". */
const ADDED_STAGE = new RegExp(
  `,? (?:plus|\\+) ${DURATION}(baking|cooking|resting|chilling)`,
  'iu',
);
/** Captures both counts of "2 loaves, 10 slices each". */
const PIECES_PER_ITEM = new RegExp(
  String.raw`(\d{1,2}) \p{L}+[ ,(]+(?:по )?(\d{1,2}) (?:\p{L}+ each|(?<=по \d+ )кус)`,
  'iu',
);
const DIMENSION =
  /\d[\d.½]{0,3}(?:["”]? ?(?:[x×х]|-?by-?) ?\d{1,2})?[ -]?(?:inch(?:es)?|in\b|["”]|cm|см)|\d{1,2} ?[x×х] ?\d{1,2}(?= (?:pan|dish|tin|bak))/gi;
const MAX_WHOLE_DISH_COUNT = 2;
/** Up to `MAX_WHOLE_DISH_COUNT` of these are shared by an unknown number of people. */
const WHOLE_DISH =
  /\b(loaf|pie|(cheese)?cake|bundt|layer|quiche|tart|pizza|batch|pan|pot|tray)s?\b|пирог|торт|кекс|батон(?!ч)|рулет|против/i;

/** No count of these is a number of servings. Markup may repeat the count first: "2; 2 loaves". */
const BULK_YIELD = new RegExp(
  String.raw`(?:^(\d+); (?=\1 ))?\d[\d./ –½-]{0,8}(?:\p{L}+ )?(?:loaves|jars?|(?<=[\d½] )cups?|pints?|quarts?|batches|бухан[а-я]+|банк[аи]|банок)(?!\p{L})`,
  'giu',
);

function countDozens(text: string): number | null {
  const [match, digits = '1', extraHalf, half, tens] = DOZENS.exec(text) ?? [];
  if (!match) return null;
  return (tens ? 10 : 12) * (half ? 0.5 : Number(digits) + (extraHalf ? 0.5 : 0)) || null;
}

function findServings(text: string): number | null {
  const [match] = text.replace(SERVING_FIGURE, '').matchAll(SERVINGS);
  return Number(match?.[1] ?? match?.[2]) || null;
}

/** Parses a yield such as "6 servings", "4-6", "2 dozen" or "1 loaf (12 slices)". A mass or a size is not a count. */
export function parseYield(yieldText: string): number | null {
  const text = convertNumeralsToDigits(yieldText.slice(0, MAX_FACT_LINE_LENGTH))
    .replace(/полтора|полторы/i, '1.5')
    .replace(/baker['’]?s dozen/i, '13')
    .replace(
      PIECES_PER_ITEM,
      (_, itemCount: string, pieceCount: string) =>
        `${Number(itemCount) * Number(pieceCount)} pieces`,
    )
    .replace(DIMENSION, '')
    .replace(BULK_YIELD, '');
  const servings = findServings(text.replace(/yields?|makes/gi, ''));
  if (servings) return servings;
  const count =
    countDozens(text) ?? (Number((PIECE_COUNT.exec(text) ?? FIRST_COUNT.exec(text))?.[1]) || null);
  return count !== null && count <= MAX_WHOLE_DISH_COUNT && WHOLE_DISH.test(text) ? null : count;
}

/** Pairs `servings` with whether `text` states it as the lower bound of a range. */
function describeServings(servings: number | null, text: string): RecipeYield {
  const rangePattern = new RegExp(
    String.raw`(?<!\d)${servings}${RANGE_SEPARATOR}(?!${DURATION_PART})\d`,
    'i',
  );
  return { servings, ...(rangePattern.test(text) && { hasServingsRange: true }) };
}

/** Like `parseYield`, but also reports a range. */
export function readYield(yieldText: string): RecipeYield {
  return describeServings(parseYield(yieldText), yieldText);
}

/** Rewrites "Serves four" as "Serves 4", and "half an hour" as "30 min". */
function convertFactNumerals(line: string): string {
  return line
    .replace(/half an hour|полчаса/i, '30 min')
    .replace(/полтора часа/i, '90 min')
    .replace(ADDED_STAGE, ' · $2: $1')
    .replace(COLLECTIVE_YIELD, '$& человек')
    .replace(SPELLED_OUT_YIELD, convertNumeralsToDigits);
}

/** True for a line that holds only servings and times, such as "Serves 4 | Prep: 10 min". */
export function isFactLine(sourceLine: string): boolean {
  if (sourceLine.length > MAX_FACT_LINE_LENGTH) return false;
  const line = convertFactNumerals(sourceLine);
  if (!/\d/.test(line)) return false;
  if (YIELD_LINE.test(line)) return true;
  const remainder = [PARTIAL_TIME, TOTAL_TIME, SERVING_FIGURE, SERVINGS].reduce(
    (text, pattern) => text.replace(pattern, ''),
    line,
  );
  const otherText = remainder.replace(BARE_TIME, '').replace(/kcal|calories|ккал/gi, '');
  return remainder !== line && !THREE_LETTERS.test(otherText);
}

/** Reads the servings and the total time from the short lines of a source. */
export function findRecipeFacts(
  lines: readonly string[],
): RecipeYield & { minutes: number | null } {
  // Prose may end with its yield: "Simmer for an hour. Serves 4."
  const lastSentence = lines
    .slice(-1)
    .filter((line) => !isFactLine(line))
    .flatMap((line) => splitSentences(line).slice(-1))
    .filter(isFactLine);
  const shortLines = [...new Set([...lines, ...lastSentence].map(convertFactNumerals))].filter(
    (line) => line.length <= MAX_FACT_LINE_LENGTH && /\d/.test(line),
  );
  const factLines = shortLines.filter(isFactLine);
  const listDurations = (pattern: RegExp): number[] =>
    factLines
      .flatMap((line) => [...line.matchAll(pattern)])
      .map((match) => parseMinutes(match[1] ?? '') ?? 0);
  return {
    servings: null,
    ...[...factLines, ...shortLines]
      .map((line) =>
        YIELD_LINE.test(line) ? readYield(line) : describeServings(findServings(line), line),
      )
      .find(({ servings }) => servings !== null),
    minutes:
      listDurations(TOTAL_TIME)[0] ||
      sumBy(listDurations(PARTIAL_TIME), (minutes) => minutes) ||
      listDurations(BARE_TIME)[0] ||
      null,
  };
}
