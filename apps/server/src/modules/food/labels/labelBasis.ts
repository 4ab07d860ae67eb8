import type { LabelReading } from '@tarelka/core/food/labels/endpoints';
import { MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import { roundTo, sumBy } from '@tarelka/core/platform/common/numbers';
import { computeHorizontalOverlap } from '../../platform/ocr/textLine';
import { findMinimum } from './findMinimum';
import { findHeadings, type LabelHeadings } from './labelHeadings';
import { isNumberToken, type Token } from './labelTokens';
import type { ResolvedValues } from './resolveValues';

const RATIO_TOLERANCE = 0.06;
const MAX_ROW_GAP = 1.5;
/** Allows for rounding, and for syrups sold by volume. */
const MAX_MACRO_GRAMS_PER_UNIT = { g: 1.1, ml: 1.45 };
/** For figures taken as per 100 g although that heading is above another column. */
const MISPLACED_HEADING_COST = 2;

/** Another column of the same table, whose amounts are `ratio` times those of this one. */
export interface SiblingColumn {
  values: ResolvedValues;
  ratio: number;
}

interface Basis extends Pick<
  LabelReading,
  'basis' | 'servingSize' | 'servingUnit' | 'doubtfulFields'
> {
  /** The text of the line that states the serving size. */
  servingText: string | undefined;
  cost: number;
}

interface BasisDecision {
  isPerServing: boolean;
  isCertain: boolean;
  cost?: number;
}

export function canHoldMacros(
  size: number,
  unit: 'g' | 'ml',
  { amounts }: ResolvedValues,
): boolean {
  return sumBy(MACRO_KEYS, (key) => amounts[key] ?? 0) <= size * MAX_MACRO_GRAMS_PER_UNIT[unit];
}

/** Returns the horizontal gap between a column and the nearest of `headings`, in line heights. */
function computeHeadingGap({ sources }: ResolvedValues, headings: readonly Token[]): number {
  return Math.min(
    ...headings.flatMap((heading) =>
      sources
        .filter(({ term }) => term !== 'energy')
        .map(
          ({ number }) => Math.max(0, -computeHorizontalOverlap(heading, number)) / number.height,
        ),
    ),
  );
}

function isNearRatio(ratio: number, expectedRatio: number): boolean {
  return Math.abs(ratio / expectedRatio - 1) < RATIO_TOLERANCE;
}

/** True when two rows of `values` have another figure that is under `heading`. */
function hasOtherColumnUnder(
  heading: Token,
  { sources }: ResolvedValues,
  tokens: readonly Token[],
): boolean {
  const otherNumbers = tokens.filter(
    (token) =>
      isNumberToken(token) &&
      token.unit !== 'percent' &&
      token.y > heading.y &&
      computeHorizontalOverlap(token, heading) > 0 &&
      sources.every(({ number }) => number !== token),
  );
  return (
    sources.filter(({ number }) =>
      otherNumbers.some(({ y }) => Math.abs(y - number.y) < number.height / 2),
    ).length >= 2
  );
}

/** Returns how far the nearest of `headings` at the left of `figure` is from its row, in line heights. */
function computeRowGap(figure: Token, headings: readonly Token[]): number {
  return Math.min(
    ...headings
      .filter(({ x }) => x < figure.x)
      .map(({ y }) => Math.abs(y - figure.y) / figure.height),
  );
}

/** Decides for a table with a column per nutrient and a heading at the start of each row. */
function decideRowBasis(
  { sources }: ResolvedValues,
  { hundredHeadings, servingHeadings }: LabelHeadings,
): BasisDecision | undefined {
  const isBelowNames = sources.every(
    ({ name, number }) =>
      !name || (number.y > name.y && computeHorizontalOverlap(name, number) > 0),
  );
  const firstFigure = findMinimum(sources, ({ number }) => number.x)?.number;
  if (!isBelowNames || !firstFigure) return undefined;
  const hundredGap = computeRowGap(firstFigure, hundredHeadings);
  const servingGap = computeRowGap(firstFigure, servingHeadings);
  if (Math.min(hundredGap, servingGap) > MAX_ROW_GAP) return undefined;
  return {
    isPerServing: servingGap < hundredGap,
    isCertain: Math.min(hundredGap, servingGap) < 0.5,
  };
}

function decideBasis(
  values: ResolvedValues,
  sibling: SiblingColumn | undefined,
  tokens: readonly Token[],
  { hundredHeadings, servingHeadings, hasServingSize, serving }: LabelHeadings,
): BasisDecision {
  if (sibling && serving) {
    if (isNearRatio(sibling.ratio, serving.size / 100))
      return { isPerServing: false, isCertain: true };
    if (isNearRatio(sibling.ratio, 100 / serving.size))
      return { isPerServing: true, isCertain: true };
  }
  const [hundredHeading] = hundredHeadings;
  const [servingHeading] = servingHeadings;
  const isServingPossible = !serving || canHoldMacros(serving.size, serving.unit, values);
  if (!hundredHeading) {
    // North American labels say "Calories", and are always per serving.
    const isStated = tokens.some(({ line }) => /calories|amount ?per ?[a-z]{3}/i.test(line.text));
    const isPerServing =
      (Boolean(servingHeading ?? serving) || hasServingSize) && (isStated || isServingPossible);
    return { isPerServing, isCertain: isPerServing && isStated };
  }
  const hundredGap = computeHeadingGap(values, hundredHeadings);
  if (sibling) {
    const siblingGap = computeHeadingGap(sibling.values, hundredHeadings);
    return { isPerServing: siblingGap < hundredGap, isCertain: siblingGap !== hundredGap };
  }
  const isTable =
    values.isColumn || values.sources.every(({ name, number }) => name?.line !== number.line);
  const isUnderServingHeading =
    servingHeading !== undefined &&
    (isTable
      ? computeHeadingGap(values, servingHeadings) === 0 && hundredGap > 0
      : tokens.indexOf(servingHeading) < tokens.indexOf(hundredHeading));
  if (isUnderServingHeading && isServingPossible)
    return { isPerServing: true, isCertain: serving?.size === 100 };
  const isHeadingMisplaced =
    isTable &&
    hundredGap > 0 &&
    hundredHeadings.some((heading) => hasOtherColumnUnder(heading, values, tokens));
  return {
    isPerServing: false,
    isCertain: !isHeadingMisplaced,
    cost: isHeadingMisplaced ? MISPLACED_HEADING_COST : 0,
  };
}

/** Decides whether `values` are per 100 g, per 100 ml or per serving, and finds the serving. */
export function findBasis(
  values: ResolvedValues,
  sibling: SiblingColumn | undefined,
  tokens: readonly Token[],
): Basis {
  const headings = findHeadings(
    tokens,
    values.sources.map(({ number }) => number),
  );
  const { serving, hundredHeadings } = headings;
  const {
    isPerServing,
    isCertain,
    cost = 0,
  } = decideRowBasis(values, headings) ?? decideBasis(values, sibling, tokens, headings);
  const servingUnit = hundredHeadings[0]?.unit === 'ml' ? 'ml' : (serving?.unit ?? 'g');
  const hundredBasis = (hundredHeadings[0]?.unit ?? servingUnit) === 'ml' ? 'per100ml' : 'per100g';
  const result: Basis = {
    basis: isPerServing ? 'perServing' : hundredBasis,
    servingSize: serving?.size ?? null,
    servingUnit,
    servingText: serving?.token.line.text,
    doubtfulFields: isCertain ? [] : ['basis'],
    cost,
  };
  const hasHundredColumn = !isPerServing || hundredHeadings.length > 0;
  const impliedSize =
    sibling && hasHundredColumn && 100 * (isPerServing ? 1 / sibling.ratio : sibling.ratio);
  if (serving && (!impliedSize || isNearRatio(serving.size, impliedSize))) return result;
  const likelyServing = isPerServing ? headings.likelyServing : undefined;
  // A column "with milk" implies a size that is not the serving's.
  const isImplied = impliedSize && (!serving || isNearRatio(serving.size / 10, impliedSize));
  const servingSize = isImplied
    ? roundTo(impliedSize, 0)
    : ((serving ?? likelyServing)?.size ?? null);
  if (isPerServing || servingSize) result.doubtfulFields.push('servingSize');
  return { ...result, servingUnit: likelyServing?.unit ?? servingUnit, servingSize };
}
