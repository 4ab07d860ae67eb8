import { sumBy } from '../../platform/common/numbers';
import { convertNumeralsToDigits } from './numerals';

const FRACTION_VALUES: Record<string, number> = { '½': 0.5, '¼': 0.25, '¾': 0.75 };
const MAX_TIMER_SECONDS = 12 * 3600;

/** A number as durations write it: "90", "1,5", "1 1/4" or "1½". */
const NUMBER = String.raw`(?:\d{1,3} )?\d/\d|\d{0,3} ?[½¼¾]|\d{1,4}(?:[.,]\d{1,2})?`;
const RANGE_SEPARATOR = ' ?(?:[-–—]|to|or|до) ?';
const UNITS = [
  { seconds: 86_400, names: 'days?|день|дн(?:я|ей)|сут(?:ки|ок)?' },
  { seconds: 3600, names: 'hours?|hrs?|h|час(?:а|у|ов)?|ч' },
  { seconds: 60, names: 'minutes?|mins?|m|минут[аыуе]?|мин' },
  { seconds: 1, names: 'seconds?|secs?|секунд[аыуе]?|сек' },
];
/** Excludes longer words and «ч. л.», a teaspoon. */
const UNIT_END = String.raw`(?![a-zа-яё]|\.? ?л(?:\.|ожк|(?![а-яё])))`;

/** Regular expression source for one number with its unit, or for "1h30". */
export const DURATION_PART = `(?:${NUMBER}) ?(?:${UNITS.map(({ names }) => names).join('|')})${UNIT_END}(?:(?<=[hч])[0-5]\\d(?!\\d| ?[mм]))?`;

const DURATION_PATTERN = new RegExp(
  String.raw`(?<![\d/]|\d[.,])(${NUMBER})(?:${RANGE_SEPARATOR}(${NUMBER}))?[ -]?(?:more )?(?:${UNITS.map(({ names }) => `(${names})`).join('|')})${UNIT_END}`,
  'gi',
);
const RANGE_GAP_PATTERN = /^\.? ?([-–—]|to|до) ?$/;
const ISO_DURATION_PATTERN =
  /^P(?:\d+Y)?(?:\d+M)?(?:([\d.]+)D)?(?:T(?:([\d.]+)H)?(?:([\d.]+)M)?(?:([\d.]+)S)?)?$/i;

/** Other spellings of a duration, and their equivalent as digits before a unit. */
const REWRITES: readonly [RegExp, string][] = [
  [/\b(an|one) hour and a quarter/gi, '75 min'],
  [/\b3[ -]quarters of an hour|3 четверти часа/gi, '45 min'],
  [/\bquarter(?: of an|-| ) ?hour|четверт[ьи] часа/gi, '15 min'],
  [/\b(a|one) minute and a half|полторы минуты/gi, '90 sec'],
  [/(?:\bone|одну|один)(?= and a half|(?: or | to | ?[-–] ?)\d)/gi, '1'],
  [/\bbetween (\d{1,3}) and /gi, '$1-'],
  [/(\d)(?: or so|-?(?:ти|х|ми)(?= ))/gi, '$1'],
  [/(\d):([0-5]\d) ?(?:hours?|hrs?|h|ч)(?![a-zа-я])/gi, '$1 h $2 min'],
  [/(\d) (?:and a half|с половиной)/gi, '$1½'],
  [/минуток/gi, 'минут'],
  [/\ban hour and a half|полтора часа|полутора часов|часа полтора/gi, '90 min'],
  [/\bhalf(?: an |[ -])hour|полчас(?:ик)?а|получаса/gi, '30 min'],
  [/\bhalf a minute|полминуты/gi, '30 sec'],
  [/\b(an|one) hour|(около|в течение) часа|на час(?![а-яё])/gi, '1 hour'],
  [/\b(a|one|another) minute|(около|в течение) минуты|(ещё|еще|одну|на) минуту/gi, '1 min'],
  [
    /(?<![\d½¼¾] ?)(минуты?|секунды?|часа|часов) (?:на |по |через )?(\d{1,3}(?: ?[-–—] ?\d{1,3})?)/gi,
    '$2 $1',
  ],
  [/(\d ?(?:hrs?|[hч])) ?([0-5]\d)(?: ?м(?![а-я])|(?!\d| ?[mм°]))/gi, '$1 $2 min'],
];

interface DurationRange {
  minSeconds: number;
  maxSeconds: number;
}

function parseNumber(text: string): number {
  const fraction = /(\d)\/(\d)$|[½¼¾]$/.exec(text);
  if (!fraction) return Number(text.replace(',', '.'));
  const fractionValue = FRACTION_VALUES[fraction[0]] ?? Number(fraction[1]) / Number(fraction[2]);
  return Number(text.slice(0, fraction.index)) + fractionValue;
}

/** "1 hr 20 min" and "45 minutes to 1 hour" each give one range. */
function findDurations(sourceText: string): DurationRange[] {
  const text = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    convertNumeralsToDigits(sourceText.replace(/\s+/g, ' ')),
  );
  const durations: DurationRange[] = [];
  let previous = { endIndex: 0, unitSeconds: 0, isUpperBound: false };
  for (const match of text.matchAll(DURATION_PATTERN)) {
    const [matchedText, minText = '', maxText = minText, ...unitTexts] = match;
    const unitSeconds = UNITS[unitTexts.findIndex(Boolean)]?.seconds ?? 0;
    const minSeconds = Math.round(parseNumber(minText) * unitSeconds);
    const maxSeconds = Math.round(parseNumber(maxText) * unitSeconds);
    const gap = text.slice(previous.endIndex, match.index);
    const last = durations.at(-1);
    let isUpperBound = false;
    if (last && unitSeconds < previous.unitSeconds && /^[.,]? ?(and |и )?$/.test(gap)) {
      ({ isUpperBound } = previous);
      last.maxSeconds += maxSeconds;
      if (!isUpperBound) last.minSeconds += minSeconds;
    } else if (last && RANGE_GAP_PATTERN.test(gap)) {
      isUpperBound = true;
      last.maxSeconds = maxSeconds;
    } else durations.push({ minSeconds, maxSeconds });
    previous = { endIndex: match.index + matchedText.length, unitSeconds, isUpperBound };
  }
  return durations;
}

/** Lists the distinct durations that `step` names, in seconds. A range gives its lower bound. */
export function findStepDurations(step: string): number[] {
  return [...new Set(findDurations(step).map(({ minSeconds }) => minSeconds))].filter(
    (seconds) => seconds > 0 && seconds <= MAX_TIMER_SECONDS,
  );
}

/**
 * Parses an ISO 8601 duration or text such as "1 hr 20 min". A range gives its upper bound.
 * Returns null for zero or no match.
 */
export function parseMinutes(text: string): number | null {
  const isoParts = ISO_DURATION_PATTERN.exec(text.trim())?.slice(1);
  const seconds = isoParts
    ? sumBy([...UNITS.entries()], ([index, unit]) => Number(isoParts[index] ?? 0) * unit.seconds)
    : sumBy(findDurations(text), ({ maxSeconds }) => maxSeconds);
  return (Number.isFinite(seconds) && Math.round(seconds / 60)) || null;
}
