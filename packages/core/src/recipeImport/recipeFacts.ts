import { sumBy } from '../common/numbers';

const MAX_FACT_LINE_LENGTH = 140;
const MINUTES_PER_UNIT: readonly [RegExp, number][] = [
  [/^(d|дн|ден|сут)/i, 1440],
  [/^[hч]/i, 60],
  [/^[mм]/i, 1],
];
const ISO_DURATION =
  /^P(?:\d+Y)?(?:\d+M)?(?:([\d.]+)D)?(?:T(?:([\d.]+)H)?(?:([\d.]+)M)?(?:([\d.]+)S)?)?$/i;
const DURATION_PART = String.raw`(\d{1,4}(?:[.,]\d)?)( ?½| 1/2)? ?(days?|hours?|hrs?|h|minutes?|mins?|m|день|дн[а-я]*|сут[а-я]*|час[а-я]*|ч|мин[а-я]*)(?!\p{L})\.?`;
const DURATION = String.raw`((?:(?:about|около|примерно|~) ?)?(?:\d{1,4} ?[-–] ?)?(?:${DURATION_PART} ?){1,3})`;
const SEPARATOR = String.raw`[\s:—–-]{0,4}`;
const COUNT = String.raw`(\d{1,3})(?: ?(?:[-–]|to) ?\d{1,3})?`;

const TOTAL_TIME = new RegExp(
  String.raw`(?:total(?: time)?|ready in|takes|^\P{L}*time|общее время|время(?: приготовления| готовки)?)${SEPARATOR}${DURATION}`,
  'giu',
);
const PARTIAL_TIME = new RegExp(
  String.raw`(?:(?:prep(?:aration)?|cook(?:ing)?|baking|active|rest(?:ing)?|chill(?:ing)?)(?: time|:)|prep|(?:время )?(?:подготовк[аи]|готовка|приготовление:))${SEPARATOR}${DURATION}`,
  'giu',
);
const SERVINGS = new RegExp(
  String.raw`(?:serves|servings?|yields?|makes|portions?|(?:количество |кол-во )?порци[ийя])${SEPARATOR}(?:about )?${COUNT}(?: \p{L}+$| servings| people)?` +
    String.raw`|(?:(?:for|на|выход:?) )?${COUNT} (?:servings?|portions?|people|persons?|порци[а-я]+|персон[а-я]*|человека?)`,
  'giu',
);

/** Parses an ISO 8601 duration or text such as "1 hr 20 min". Returns null for zero or no match. */
export function parseMinutes(text: string): number | null {
  const isoMatch = ISO_DURATION.exec(text.trim());
  if (isoMatch) {
    const [days = 0, hours = 0, minutes = 0, seconds = 0] = isoMatch
      .slice(1)
      .map((part) => Number(part ?? 0));
    return Math.round(days * 1440 + hours * 60 + minutes + seconds / 60) || null;
  }
  const parts = [...text.matchAll(new RegExp(DURATION_PART, 'giu'))];
  const totalMinutes = sumBy(parts, ([, amount = '', half, unit = '']) => {
    const factor = MINUTES_PER_UNIT.find(([pattern]) => pattern.test(unit))?.[1] ?? 0;
    return (Number(amount.replace(',', '.')) + (half ? 0.5 : 0)) * factor;
  });
  return Math.round(totalMinutes) || null;
}

function findServings(text: string): number | null {
  const [match] = text.matchAll(SERVINGS);
  return Number(match?.[1] ?? match?.[2]) || null;
}

/** Parses a yield such as "6 servings", "4-6" or "1 loaf (8 servings)". A mass is not a count. */
export function parseYield(text: string): number | null {
  const count = /^\D*(\d{1,3})(?![\d.,]| ?(?:k?g|ml|l|oz|lbs?|к?г|мл|л)(?!\p{L}))/iu.exec(text);
  return findServings(text) ?? (Number(count?.[1]) || null);
}

/** True for a line that holds only servings and times, such as "Serves 4 | Prep: 10 min". */
export function isFactLine(line: string): boolean {
  if (line.length > MAX_FACT_LINE_LENGTH || !/\d/.test(line)) return false;
  const remainder = line.replace(PARTIAL_TIME, '').replace(TOTAL_TIME, '').replace(SERVINGS, '');
  return remainder !== line && !/\p{L}{3}/u.test(remainder.replace(/kcal|calories|ккал/gi, ''));
}

/** Reads the servings and the total time from the short lines of a source. */
export function findRecipeFacts(lines: readonly string[]): {
  servings: number | null;
  minutes: number | null;
} {
  const factLines = [...new Set(lines)].filter(
    (line) => line.length <= MAX_FACT_LINE_LENGTH && /\d/.test(line),
  );
  const listDurations = (pattern: RegExp): number[] =>
    factLines
      .filter(isFactLine)
      .flatMap((line) => [...line.matchAll(pattern)])
      .map((match) => parseMinutes(match[1] ?? '') ?? 0);
  return {
    servings: factLines.map(findServings).find((count) => count !== null) ?? null,
    minutes:
      listDurations(TOTAL_TIME)[0] ||
      sumBy(listDurations(PARTIAL_TIME), (minutes) => minutes) ||
      null,
  };
}
