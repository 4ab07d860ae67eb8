import type { EntryDraft } from '@tarelka/core/diary/entries/entry';
import { getEntryNutrients } from '@tarelka/core/diary/entries/entryNutrients';
import type { ReactElement } from 'react';
import { useCatalog } from '../../../stores/food/catalog/catalogStore';
import { NutrientSummary } from '../../food/foods/NutrientSummary';

interface EntryNutrientSummaryProps {
  /** Null for an amount that is not valid yet. */
  entry: Pick<EntryDraft, 'foodId' | 'content'> | null | undefined;
  caption?: string;
}

export function EntryNutrientSummary({ entry, caption }: EntryNutrientSummaryProps): ReactElement {
  const catalog = useCatalog();
  const nutrients = entry && catalog ? getEntryNutrients(entry, catalog) : entry?.content.nutrients;
  return (
    <NutrientSummary
      nutrients={nutrients ?? null}
      caption={caption}
      hasDetails={catalog !== null}
    />
  );
}
