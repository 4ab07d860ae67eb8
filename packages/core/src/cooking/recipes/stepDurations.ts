const FRACTION_VALUES: Record<string, number> = { '½': 0.5, '¼': 0.25, '¾': 0.75 };
const MAX_DURATION_SECONDS = 12 * 3600;

/** A number as durations write it: "90", "1,5", "1 1/4" or "1½". */
export const DURATION_NUMBER = String.raw`(?:\d{1,3} )?\d/\d|\d{0,3} ?[½¼¾]|\d{1,4}(?:[.,]\d{1,2})?`;
const HOURS = 'hours?|hrs?|h|час(?:а|у|ов)?|ч';
const MINUTES = 'minutes?|mins?|минут[аыуе]?|мин';
const SECONDS = 'seconds?|secs?|секунд[аыуе]?|сек';
const DURATION_PATTERN = new RegExp(
  String.raw`(?<![\d.,/])(${DURATION_NUMBER})(?: ?(?:[-–—]|to|or|до) ?(?:${DURATION_NUMBER}))?[ -]?(?:more )?(?:(${HOURS})|(${MINUTES})|${SECONDS})(?![a-zа-яё]|\.? ?л(?:\.|ожк|(?![а-яё])))`,
  'gi',
);

/** Durations without digits, and their equivalent with digits. */
const WORDED_DURATIONS: readonly [RegExp, string][] = [
  [/\ban hour and a half|полтора часа|полутора часов/gi, '90 min'],
  [/\bhalf an hour|полчаса|получаса/gi, '30 min'],
  [/\bhalf a minute|полминуты/gi, '30 sec'],
  [/\b(an|one) hour|(около|в течение) часа|на час(?![а-яё])/gi, '60 min'],
  [/\b(a|one|another) minute|(около|в течение) минуты|(ещё|еще|одну|на) минуту/gi, '1 min'],
];

/** Parses text that matches `DURATION_NUMBER`. */
export function parseDurationNumber(text: string): number {
  const fraction = /(\d)\/(\d)$|[½¼¾]$/.exec(text);
  if (!fraction) return Number(text.replace(',', '.'));
  const fractionValue = FRACTION_VALUES[fraction[0]] ?? Number(fraction[1]) / Number(fraction[2]);
  return Number(text.slice(0, fraction.index)) + fractionValue;
}

/** Lists the distinct durations that `step` names, in seconds. A range gives its lower bound. */
export function findStepDurations(step: string): number[] {
  const text = WORDED_DURATIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    step.replace(/\s+/g, ' '),
  );
  const durations: number[] = [];
  let hoursEndIndex: number | null = null;
  for (const match of text.matchAll(DURATION_PATTERN)) {
    const [matchedText, number = '', hours, minutes] = match;
    const seconds = Math.round(parseDurationNumber(number) * (hours ? 3600 : minutes ? 60 : 1));
    const continuesHours =
      minutes &&
      hoursEndIndex !== null &&
      /^\.? ?(and |и )?$/.test(text.slice(hoursEndIndex, match.index));
    durations.push(seconds + (continuesHours ? (durations.pop() ?? 0) : 0));
    hoursEndIndex = hours ? match.index + matchedText.length : null;
  }
  return [...new Set(durations)].filter(
    (seconds) => seconds > 0 && seconds <= MAX_DURATION_SECONDS,
  );
}
