import type { LabelReading } from '@tarelka/core/food/labels/endpoints';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { computeHorizontalOverlap } from '../../platform/ocr/textLine';
import type { Term } from './labelTerms';
import {
  isNumberToken,
  isNutrientName,
  isTermToken,
  type NumberToken,
  type Token,
} from './labelTokens';
import type { ResolvedValues } from './resolveValues';
import { isHundredMarker } from './valueSets';

/** "Serving size 2/3 cup (55g)" has its mass in the third token after the heading. */
const MAX_HEADING_DISTANCE = 6;
const MAX_SERVING_SIZE = 2000;
const RATIO_TOLERANCE = 0.06;

interface Quantity {
  size: number;
  unit: 'g' | 'ml';
}

/** Another column of the same table, whose amounts are `ratio` times those of this one. */
export interface SiblingColumn {
  values: ResolvedValues;
  ratio: number;
}

type Basis = Pick<LabelReading, 'basis' | 'servingSize' | 'servingUnit' | 'doubtfulFields'>;

function parseQuantity({ digits, unit, suffix }: NumberToken): Quantity | [] {
  const isUnitMisread = !unit && /\d9$/.test(digits) && suffix.startsWith(')');
  const size = Number(isUnitMisread ? digits.slice(0, -1) : digits);
  if (size === 0 || size > MAX_SERVING_SIZE) return [];
  if (isUnitMisread) return { size, unit: 'g' };
  return unit === 'g' || unit === 'ml' ? { size, unit } : [];
}

function listHeadings(tokens: readonly Token[], term: Term): Token[] {
  return tokens.filter((token) => isTermToken(token) && token.term === term);
}

/** Lists the numbers that follow each heading `term`, up to the next nutrient. */
function listHeadingNumbers(tokens: readonly Token[], term: Term): NumberToken[] {
  return listHeadings(tokens, term).flatMap((heading) => {
    const followers = tokens.slice(tokens.indexOf(heading) + 1).slice(0, MAX_HEADING_DISTANCE);
    const endIndex = followers.findIndex(isNutrientName);
    return followers.slice(0, endIndex === -1 ? undefined : endIndex).filter(isNumberToken);
  });
}

function findServing(tokens: readonly Token[]): Quantity | undefined {
  const [netWeight] = listHeadingNumbers(tokens, 'netWeight');
  const nutrientLines = new Set(tokens.filter(isNutrientName).map(({ line }) => line));
  const headerNumbers = tokens
    .filter(isNumberToken)
    .filter(({ line }) => !nutrientLines.has(line) && /per|serv|^\(/i.test(line.text));
  return [
    ...listHeadingNumbers(tokens, 'servingSize'),
    ...[...listHeadingNumbers(tokens, 'perServing'), ...headerNumbers].filter(
      (number) => !isHundredMarker(number) && number !== netWeight,
    ),
  ].flatMap(parseQuantity)[0];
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

/** Decides whether `values` are per 100 g, per 100 ml or per serving, and finds the serving. */
export function findBasis(
  values: ResolvedValues,
  sibling: SiblingColumn | undefined,
  tokens: readonly Token[],
): Basis {
  const [netWeight] = listHeadingNumbers(tokens, 'netWeight');
  const hundredHeadings = tokens
    .filter(isNumberToken)
    .filter(
      (number) =>
        isHundredMarker(number) ||
        (number.digits === '100' && !number.unit && /(?:per|на|ha|в) ?100/i.test(number.line.text)),
    )
    .filter(
      (number) =>
        number !== netWeight && values.sources.every((source) => source.number !== number),
    );
  const servingHeadings = listHeadings(tokens, 'perServing');
  const serving = findServing(tokens);
  const servingUnit = hundredHeadings[0]?.unit === 'ml' ? 'ml' : (serving?.unit ?? 'g');

  function createBasis(isPerServing: boolean, isCertain: boolean): Basis {
    const hundredBasis =
      (hundredHeadings[0]?.unit ?? servingUnit) === 'ml' ? 'per100ml' : 'per100g';
    const basis = isPerServing ? 'perServing' : hundredBasis;
    const doubtfulFields: Basis['doubtfulFields'] = isCertain ? [] : ['basis'];
    const impliedSize = sibling && 100 * (isPerServing ? 1 / sibling.ratio : sibling.ratio);
    if (serving && (!impliedSize || isNearRatio(serving.size, impliedSize)))
      return { basis, servingUnit, servingSize: serving.size, doubtfulFields };
    const [pack] = isPerServing && netWeight ? [netWeight].flatMap(parseQuantity) : [];
    // A column "with milk" implies a size that is not the serving's.
    const isImplied = impliedSize && (!serving || isNearRatio(serving.size / 10, impliedSize));
    const servingSize = isImplied ? roundTo(impliedSize, 0) : ((serving ?? pack)?.size ?? null);
    if (isPerServing || servingSize) doubtfulFields.push('servingSize');
    return { basis, servingUnit: pack?.unit ?? servingUnit, servingSize, doubtfulFields };
  }

  if (sibling && serving) {
    if (isNearRatio(sibling.ratio, serving.size / 100)) return createBasis(false, true);
    if (isNearRatio(sibling.ratio, 100 / serving.size)) return createBasis(true, true);
  }
  const [hundredHeading] = hundredHeadings;
  const [servingHeading] = servingHeadings;
  if (!hundredHeading) {
    const hasServingSize = listHeadings(tokens, 'servingSize').length > 0;
    const isPerServing = Boolean(servingHeading ?? serving) || hasServingSize;
    // Only US labels say "Calories", and they are always per serving.
    const isCertain = tokens.some(({ line }) => /calories|amount ?per/i.test(line.text));
    return createBasis(isPerServing, isPerServing && isCertain);
  }
  const hundredGap = computeHeadingGap(values, hundredHeadings);
  if (sibling) {
    const siblingGap = computeHeadingGap(sibling.values, hundredHeadings);
    return createBasis(siblingGap < hundredGap, siblingGap !== hundredGap);
  }
  const isPerServing =
    servingHeading !== undefined &&
    (values.isColumn || values.sources.every(({ name, number }) => name?.line !== number.line)
      ? computeHeadingGap(values, servingHeadings) === 0 && hundredGap > 0
      : tokens.indexOf(servingHeading) < tokens.indexOf(hundredHeading));
  return createBasis(isPerServing, !isPerServing);
}
