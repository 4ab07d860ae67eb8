import { z } from 'zod';
import type { ExtractedRecipe } from '../../../cooking/recipeImport/extractedRecipe';
import { readYield, type RecipeYield } from '../../../cooking/recipeImport/recipeFacts';
import { parseMinutes } from '../../../cooking/recipes/durations';
import type { SourceApp } from '../importTypes';

const MAX_TEXT_LENGTH = 100_000;
const MAX_LIST_LENGTH = 1000;
const SERVINGS_YIELD =
  /serv|feeds|portion|people|person|порц|персон|человек|^((makes|yields?):? )?([^a-zа-я]|to)*$/i;

/** Recipe managers write an absent value as null, as "" or not at all. */
export const optionalTextSchema = z
  .union([z.string().max(MAX_TEXT_LENGTH), z.number()])
  .nullish()
  .transform((value) =>
    String(value ?? '')
      .normalize()
      .trim(),
  );

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodType<z.output<Item>[]> {
  return z
    .array(z.unknown())
    .max(MAX_LIST_LENGTH)
    .nullish()
    .transform((items) => items ?? [])
    .pipe(z.array(itemSchema as z.ZodType<z.output<Item>>));
}

export interface SourceRecipe extends ExtractedRecipe {
  source: SourceApp;
  /** The recipe's id in its app; empty if it has none. */
  sourceId: string;
  /** A yield that is not an exact number of servings, such as "12 muffins" or "4-6". */
  yieldText: string | null;
  notes: string[];
  sourceUrl: string;
}

export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Accepts "4", "4-6" and "Serves 4" as servings, but not a count of other things. */
export function parseYieldText(text: string): RecipeYield & Pick<SourceRecipe, 'yieldText'> {
  const recipeYield: RecipeYield = SERVINGS_YIELD.test(text) ? readYield(text) : { servings: null };
  const isExact = recipeYield.servings !== null && !recipeYield.hasServingsRange;
  return { ...recipeYield, yieldText: isExact || /^0*$/.test(text) ? null : text };
}

export function computeTotalMinutes(
  totalTime: string,
  partTimes: readonly string[],
): number | null {
  const partMinutes = partTimes.reduce((total, text) => total + (parseMinutes(text) ?? 0), 0);
  return parseMinutes(totalTime) ?? (partMinutes || null);
}
