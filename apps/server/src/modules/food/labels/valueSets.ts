import { computeHorizontalOverlap } from '../../platform/ocr/textLine';
import type { Term } from './labelTerms';
import {
  isNumberToken,
  isNutrientName,
  isTermToken,
  type LabelLayout,
  type NumberToken,
  type TermToken,
  type Token,
} from './labelTokens';
import { hasEnergyUnit, listAlignedColumns } from './tableColumns';

/** More letters than this between a name and a number make it prose, such as the ingredients. */
const MAX_GAP_LETTER_COUNT = 14;
const MAX_ENERGY_NUMBER_COUNT = 2;
/** The daily energy that footnotes quote, in kcal and kJ. */
const REFERENCE_ENERGY_DIGITS = /^(?:2\.?[05]00|8\.?[47]00)$/;

export interface PrintedValue {
  term: Term;
  number: NumberToken;
  name?: TermToken;
}

/** One way to assign the label's numbers to its nutrients, all on the same basis. */
export interface ValueSet {
  values: PrintedValue[];
  isColumn: boolean;
  /** Higher for a less usual layout. */
  cost: number;
}

export function isHundredMarker({ digits, unit }: NumberToken): boolean {
  return unit ? digits === '100' && (unit === 'g' || unit === 'ml') : /^1009$/.test(digits);
}

function isEnergyValue(number: NumberToken): boolean {
  return hasEnergyUnit(number) && !REFERENCE_ENERGY_DIGITS.test(number.digits);
}

function selectValues(name: TermToken, numbers: readonly NumberToken[]): PrintedValue[] {
  const isEnergy = name.term === 'energy';
  return numbers
    .filter(
      (number) => number.unit !== 'percent' && (!number.unit || hasEnergyUnit(number) === isEnergy),
    )
    .slice(0, isEnergy ? MAX_ENERGY_NUMBER_COUNT : 1)
    .map((number) => ({ term: name.term, name, number }));
}

function listLeadingNumbers(tokens: readonly Token[]): NumberToken[] {
  const endIndex = tokens.findIndex(isTermToken);
  return tokens.slice(0, endIndex === -1 ? undefined : endIndex).filter(isNumberToken);
}

/** "Protein 3 g", in a sentence or a row. */
function listValuesAfter(name: TermToken, tokens: readonly Token[]): PrintedValue[] {
  const letterCount = name.suffix.match(/\p{L}/gu)?.length ?? 0;
  if (letterCount > MAX_GAP_LETTER_COUNT && name.term !== 'energy') return [];
  const numbers = listLeadingNumbers(tokens.slice(tokens.indexOf(name) + 1));
  // The large calorie figure of a US label starts above its name.
  const tallNumbers = tokens
    .filter(isNumberToken)
    .filter(
      ({ x, y, height }) =>
        name.term === 'energy' && x > name.x && Math.abs(y - name.y) < 0.6 * height,
    );
  const candidates = numbers.length > 0 ? numbers : tallNumbers;
  return selectValues(
    name,
    candidates.filter(
      (number, index) => !isHundredMarker(number) || index === candidates.length - 1,
    ),
  );
}

/** "3 g protein". */
function listValuesBefore(name: TermToken, tokens: readonly Token[]): PrintedValue[] {
  const numbers = listLeadingNumbers(tokens.slice(0, tokens.indexOf(name)).reverse());
  return selectValues(
    name,
    numbers.filter(({ line }) => line === name.line),
  );
}

/** "Protein/fat/carbs: 3/2/5". */
function listValuesInSeries(name: TermToken, tokens: readonly Token[]): PrintedValue[] {
  const index = tokens.indexOf(name);
  const startIndex = tokens.slice(0, index).findLastIndex((token) => !isNutrientName(token)) + 1;
  const endIndex = index + tokens.slice(index).findIndex(isNumberToken);
  const numbers = listLeadingNumbers(tokens.slice(endIndex)).filter(
    (number) => !isHundredMarker(number),
  );
  return selectValues(name, numbers.slice(index - startIndex));
}

/** A table whose names are its column headings. */
function listValuesBelow(name: TermToken, tokens: readonly Token[], rowIndex = 0): PrintedValue[] {
  const getDistance = ({ x, y }: Token): number => y + Math.abs(x - name.x) / 4;
  const numbers = tokens
    .filter(isNumberToken)
    .filter(
      (token) => token.y - name.y > name.height / 2 && computeHorizontalOverlap(token, name) > 0,
    )
    .sort((first, second) => getDistance(first) - getDistance(second));
  return selectValues(name, numbers.slice(rowIndex, rowIndex + 1));
}

function listValuesInSecondRow(name: TermToken, tokens: readonly Token[]): PrintedValue[] {
  const headingCount = tokens.filter(
    (token) => isNutrientName(token) && Math.abs(token.y - name.y) < name.height / 2,
  ).length;
  return headingCount > 1 ? listValuesBelow(name, tokens, 1) : [];
}

/** Adds the first energy in each unit that `values` lacks: a unit identifies it without a name. */
function addEnergyValues(
  values: readonly PrintedValue[],
  numbers: readonly NumberToken[],
): PrintedValue[] {
  const energyValues = values.filter(({ term }) => term === 'energy');
  for (const number of numbers.filter(isEnergyValue)) {
    if (energyValues.every((value) => value.number.unit !== number.unit))
      energyValues.push({ term: 'energy', number });
  }
  return [...energyValues, ...values.filter(({ term }) => term !== 'energy')];
}

export function listValueSets(layout: LabelLayout): ValueSet[] {
  const { tokens } = layout;
  const columnSets = listAlignedColumns(layout).map(({ cells, cost }) => ({
    cost,
    isColumn: true,
    values: addEnergyValues(
      cells.flatMap(({ name, numbers }) => (name ? selectValues(name, numbers) : [])),
      cells.flatMap(({ numbers }) => numbers),
    ),
  }));
  const textSets = [
    listValuesAfter,
    listValuesBelow,
    listValuesBefore,
    listValuesInSecondRow,
    listValuesInSeries,
  ].map((listValues, index) => ({
    cost: 0.4 * (index + 1),
    isColumn: false,
    values: addEnergyValues(
      tokens.filter(isNutrientName).flatMap((name) => listValues(name, tokens)),
      tokens.filter(isNumberToken),
    ),
  }));
  return [...columnSets, ...textSets];
}
