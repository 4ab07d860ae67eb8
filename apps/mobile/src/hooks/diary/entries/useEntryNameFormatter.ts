import type { EntryDraft } from '@tarelka/core/diary/entries/entry';
import { listIngredientEdits } from '@tarelka/core/diary/entries/ingredientEdits';
import { useFormatters } from '../../platform/common/useFormatters';

/** Returns a formatter of names that show ingredient edits, such as "Rye bread + Cheddar". */
export function useEntryNameFormatter(): (
  entry: Pick<EntryDraft, 'name' | 'foodId' | 'content'>,
) => string {
  const { language } = useFormatters();
  return (entry) => {
    const { added, removed } = listIngredientEdits(entry);
    return [
      entry.name[language],
      ...added.map((name) => `+\u00a0${name[language]}`),
      ...removed.map((name) => `−\u00a0${name[language]}`),
    ].join(' ');
  };
}
