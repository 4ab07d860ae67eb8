import { isWithinEditDistance } from '@tarelka/core/food/catalog/matchWords';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { replaceGaps } from '../../../platform/ocr/homoglyphs';

/** A number, or what either engine writes for a fraction that its alphabet lacks. */
const AMOUNT_PATTERN = /(?:\d (?=[\d/%yY¥VУИ№]))?[\d/%yY¥VУИЙ№#"](?:[\d/%yYУИsзa"]|[.,](?=\d))*/g;
/** The cost of each fraction reflects how rare it is in recipes. */
const FRACTION_COSTS = {
  '1/2': 0,
  '1/4': 0.2,
  '3/4': 0.3,
  '1/3': 0.3,
  '2/3': 0.3,
  '1/8': 0.6,
  '3/8': 1.5,
  '1/5': 1.5,
  '1/6': 1.5,
};
const CANDIDATES = ['', ...'123456789'].flatMap((wholePart) =>
  Object.entries(FRACTION_COSTS).map(([fraction, cost]) => ({
    text: `${wholePart} ${fraction}`.trim(),
    spelling: wholePart + fraction,
    cost: cost + (wholePart ? 0.2 + Number(wholePart) / 5 : 0),
  })),
);
const MAX_EDIT_COUNTS = [0, 1, 2];
/** Tesseract has no fractions at all, so its reading says little about which one is printed. */
const TESSERACT_WEIGHT = 0.4;
const MIN_COST_MARGIN = 1.2;

interface Vote {
  text: string;
  isDoubtful: boolean;
}

export interface VotedLine extends Vote {
  /** True when every reading has the same plain numbers, so that further ones cannot change `text`. */
  isUnanimous: boolean;
}

function normalizeSpelling(text: string): string {
  return text
    .replace(/(?<!\d)[yY¥VУИЙ№]/g, '1/')
    .replace(/[%yYУИ#"]/g, '/')
    .replace(/[sз]/g, '3')
    .replaceAll('a', '4')
    .replaceAll(' ', '')
    .replace(/\/+/g, '/');
}

/** OCR drops characters more often than it invents them. */
function computeMisreadingCost(spelling: string, reading: string): number {
  return (
    MAX_EDIT_COUNTS.filter((count) => !isWithinEditDistance(spelling, reading, count, false))
      .length + (reading.length > spelling.length ? 0.8 : 0)
  );
}

function voteOnFraction(tesseractText: string, latinTexts: readonly string[]): Vote {
  const spellings = latinTexts.map(normalizeSpelling);
  const [best, second] = CANDIDATES.map(({ text, spelling, cost }) => ({
    text,
    spelling,
    cost:
      cost +
      sumBy(spellings, (other) => computeMisreadingCost(spelling, other)) +
      TESSERACT_WEIGHT * computeMisreadingCost(spelling, normalizeSpelling(tesseractText)),
  })).sort((first, other) => first.cost - other.cost);
  if (!best || !second) return { text: tesseractText, isDoubtful: true };
  return {
    text: best.text,
    isDoubtful: !spellings.includes(best.spelling) || second.cost - best.cost < MIN_COST_MARGIN,
  };
}

function voteOnAmount(tesseractText: string, latinTexts: readonly string[]): Vote {
  const texts = [...latinTexts, tesseractText].filter(Boolean);
  const countVotes = (text: string): number =>
    texts.filter((other) => other.replaceAll(' ', '') === text.replaceAll(' ', '')).length;
  const [leader = ''] = [...texts].sort((first, second) => countVotes(second) - countVotes(first));
  // Percentages, inches, "200g/7oz" and "and/or" also have these signs, but both engines read them.
  const isLiteral =
    latinTexts.includes(tesseractText) &&
    countVotes(tesseractText) >= texts.length - 1 &&
    /^(?:\d+[%"]|\d?\/\d*)$/.test(tesseractText);
  const isFraction =
    !isLiteral &&
    !/\d[.,]\d|\d\d%|\/\d\d/.test(leader) &&
    texts.some((text) => normalizeSpelling(text).includes('/'));
  if (isFraction) return voteOnFraction(tesseractText, latinTexts);
  return {
    text: countVotes(tesseractText) === countVotes(leader) ? tesseractText : leader,
    // A fraction that lost its slash looks like one of these numbers.
    isDoubtful: texts.length - countVotes(leader) > (/^\d?(?:1[2348]|23|34)$/.test(leader) ? 0 : 1),
  };
}

/** Returns the words of `wordText` with the amounts that it and `latinTexts` best agree on. */
export function voteOnAmounts(wordText: string, latinTexts: readonly string[]): VotedLine {
  const status = { isDoubtful: false, isUnanimous: true };
  const text = replaceGaps(wordText, latinTexts, (gap, latinGaps) => {
    const ownAmounts: string[] = gap.match(AMOUNT_PATTERN) ?? [];
    // Where Tesseract saw nothing, a lone digit is a misaligned letter such as "б".
    const evidencePattern = /[^\s.,:;()•—–-]/.test(gap) ? /[\d%/]/ : /\d\/|\/\d/;
    const numericGaps = latinGaps.filter((latinGap) => evidencePattern.test(latinGap));
    const amountLists = numericGaps.map(
      (latinGap): string[] => latinGap.match(AMOUNT_PATTERN) ?? [],
    );
    if (amountLists.length === 0) {
      status.isUnanimous &&= ownAmounts.length === 0;
      status.isDoubtful ||= ownAmounts.some((amount) => /[\d%Y¥]/.test(amount));
      return gap;
    }
    const isAligned = amountLists.some(({ length }) => length === ownAmounts.length);
    const template = isAligned ? gap : ` ${numericGaps.at(-1)} `;
    const amountCount = template.match(AMOUNT_PATTERN)?.length;
    let index = -1;
    return template
      .replace(AMOUNT_PATTERN, () => {
        index += 1;
        const ownAmount = (isAligned && ownAmounts[index]) || '';
        const amounts = amountLists.flatMap(
          (list) => (list.length === amountCount && list[index]) || [],
        );
        const vote = voteOnAmount(ownAmount, amounts);
        status.isDoubtful ||= vote.isDoubtful;
        status.isUnanimous &&=
          /^[\d.,]+$/.test(ownAmount) && amounts.every((amount) => amount === ownAmount);
        return vote.text;
      })
      .replace(/\p{L}|(?<=\/\d)[,;:](?= $)/gu, '');
  });
  return { ...status, text: text.replace(/ +/g, ' ') };
}
