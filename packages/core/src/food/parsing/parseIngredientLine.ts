import type { Catalog } from '../catalog/catalogTypes';
import type { Food } from '../foods/food';
import {
  computeIngredientMass,
  MAX_INGREDIENT_GRAMS,
  type IngredientMass,
} from './ingredients/ingredientGrams';
import { hasTrait, listRules } from './ingredients/ingredientRules';
import { readLineStructure, type LineStructure } from './ingredients/lineStructure';
import { matchIngredient } from './ingredients/matchIngredient';
import { createLexicon, type Lexicon } from './matching/lexicon';
import { scanWords } from './matching/scanWords';
import type { MeasureUnit } from './measureUnits';
import { MAX_PARSED_TEXT_LENGTH, type MatchConfidence, type ParserOptions } from './parserTypes';
import { scanTokens, type Token } from './text/tokens';
import { classifyToken, isContentWord } from './vocabulary/wordClasses';

export interface ParsedIngredientLine extends IngredientMass {
  /** Positive; the lower bound of a range. Null when the line has no number. */
  quantity: number | null;
  maxQuantity: number | null;
  unit: MeasureUnit | null;
  name: string;
  /** Preparation, alternatives and remarks. */
  note: string | null;
  food: Food | null;
  /** True for skewers, parchment and other supplies; they have no food and a mass of 0. */
  isEquipment: boolean;
  confidence: MatchConfidence | null;
}

const MAX_QUANTITY = 1_000_000;
/** Captures the two terms of "3 eggs + 1 yolk". */
const EGG_SUM =
  /^([^+]{0,30}(?:eggs?|я[йи]ц[оа]?)[^+]{0,30}?)(?:\+| plus | and | и )\s?(\d[^+]{0,25}?(?:yolk|white|желт|бел[ко])[a-zа-я]*)/i;

function joinSourceText(text: string, tokens: readonly Token[]): string {
  return tokens
    .map(
      ({ start, end }, index) =>
        (start === tokens[index - 1]?.end ? '' : ' ') + text.slice(start, end),
    )
    .join('')
    .trim();
}

function validateQuantity(quantity: number | null | undefined): number | null {
  return quantity && quantity <= MAX_QUANTITY ? quantity : null;
}

/** True for "wooden skewers" and "parchment paper", but not for "chicken skewers" or "rice paper". */
function isEquipmentLine(line: LineStructure, lexicon: Lexicon): boolean {
  const rules = listRules(line, null, lexicon);
  const hasFoodWord = line.nameWords.some(
    (word) => isContentWord(word) && !lexicon.isInList(word.term, 'equipmentWord'),
  );
  return hasTrait(rules, 'equipment') || (hasTrait(rules, 'equipmentNoun') && !hasFoodWord);
}

function parseEggSum(line: string, options: ParserOptions): ParsedIngredientLine | null {
  const [eggs, parts] = (EGG_SUM.exec(line)?.slice(1) ?? []).map((term) =>
    parseIngredientLine(term.replace(/(?<!egg )whites?$/i, 'egg $&'), options),
  );
  if (!eggs?.grams || !parts?.grams || !parts.food?.id.startsWith('egg')) return null;
  return { ...eggs, grams: Math.min(eggs.grams + parts.grams, MAX_INGREDIENT_GRAMS) };
}

/** Parses one line of a recipe. With `options`, also matches its food. Never throws. */
export function parseIngredientLine(text: string, options?: ParserOptions): ParsedIngredientLine {
  const line = text.slice(0, MAX_PARSED_TEXT_LENGTH);
  const eggSum = options && parseEggSum(line, options);
  if (eggSum) return eggSum;
  const lexicon = options && createLexicon(options);
  const words = lexicon ? scanWords(line, lexicon) : scanTokens(line).map(classifyToken);
  const structure = readLineStructure(words);
  const isEquipment = !!lexicon && isEquipmentLine(structure, lexicon);
  const match = lexicon && !isEquipment ? matchIngredient(structure, lexicon) : null;
  const { measure, nameWords, noteRuns } = structure;
  return {
    quantity: validateQuantity(measure?.quantity),
    maxQuantity: validateQuantity(measure?.maxQuantity),
    unit: measure?.unit ?? null,
    name: joinSourceText(line, nameWords),
    note:
      noteRuns.map((run) => line.slice(run[0]?.start, run[run.length - 1]?.end)).join(', ') || null,
    food: match?.food ?? null,
    ...computeIngredientMass(structure, match?.food ?? null, lexicon),
    ...(isEquipment && { grams: 0 }),
    isEquipment,
    confidence: match?.isGuess ? 'low' : (match?.confidence ?? null),
  };
}

/** Returns the mass of the line `text` when its ingredient is `food`; see `grams` above. */
export function computeLineGrams(text: string, food: Food, catalog: Catalog): number | null {
  const lexicon = createLexicon({ catalog, language: 'en' });
  const words = scanWords(text.slice(0, MAX_PARSED_TEXT_LENGTH), lexicon);
  return computeIngredientMass(readLineStructure(words), food, lexicon).grams;
}
