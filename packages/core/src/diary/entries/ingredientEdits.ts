import { createGramAmount } from '../../food/foods/amount';
import {
  createPortionContent,
  isValidEntryAmount,
  type Portion,
} from '../../food/foods/entryContent';
import type { LocalizedText } from '../../platform/common/language';
import type { EntryDraft } from './entry';

type EditedEntry = Pick<EntryDraft, 'name' | 'foodId' | 'content'>;

/** Returns the portion before its ingredients were edited, or null for an unedited entry. */
export function findBasePortion({ name, foodId, content }: EditedEntry): Portion | null {
  if (content.basePortion) return content.basePortion;
  // Version 1.0.0 stored no `basePortion`, but made a plain food the first ingredient of its entry.
  const [first, second] = content.portion?.ingredients ?? [];
  if (!first || !second || first.foodId !== foodId || first.name.en !== name.en) return null;
  const amount = createGramAmount(first.grams);
  return isValidEntryAmount(amount) ? { amount, per100g: first.per100g, ingredients: [] } : null;
}

/** Returns `entry` as its name describes it. */
export function revertIngredientEdits(entry: EntryDraft): EntryDraft {
  const portion = findBasePortion(entry);
  return portion ? { ...entry, content: createPortionContent(portion) } : entry;
}

/** Names the ingredients that the user added to and removed from `entry`. */
export function listIngredientEdits(
  entry: EditedEntry,
): Record<'added' | 'removed', LocalizedText[]> {
  const [basePortion, { portion }] = [findBasePortion(entry), entry.content];
  if (!basePortion || !portion) return { added: [], removed: [] };
  const listNames = ({ ingredients }: Portion): LocalizedText[] =>
    ingredients.length > 0 ? ingredients.map(({ name }) => name) : [entry.name];
  const subtractNames = (first: Portion, second: Portion): LocalizedText[] =>
    listNames(first).filter((name) => !listNames(second).some(({ en }) => en === name.en));
  return {
    added: subtractNames(portion, basePortion),
    removed: subtractNames(basePortion, portion),
  };
}
