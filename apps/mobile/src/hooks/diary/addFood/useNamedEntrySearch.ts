import { createNameFilter } from '@tarelka/core/diary/addFood/userFoods';
import type { EntryDraft } from '@tarelka/core/diary/entries/entry';
import { createRepeatDraft, getFoodKey } from '@tarelka/core/diary/entries/recentFoods';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { useMemo } from 'react';
import { i18n } from '../../../i18n';
import { useFoodHistory, useQuickEntries } from '../../../stores/diary/addFood/foodHistoryStore';

/** Searches entries that have no food: named quick entries, and recent imported or typed ones. */
export function useNamedEntrySearch(): (query: string) => EntryDraft[] {
  const recentEntries = useFoodHistory().data?.entries;
  const quickEntries = useQuickEntries().data;
  return useMemo(() => {
    const defaultName = i18n.t('addFood:quickAdd.entryName', { lng: 'en' });
    const entries = [...(recentEntries ?? []), ...(quickEntries ?? [])].filter(
      ({ foodId, name }) => foodId === null && name.en !== defaultName,
    );
    return createNameFilter(
      [...groupBy(entries, getFoodKey).values()].flatMap(([latest]) =>
        latest ? createRepeatDraft(latest) : [],
      ),
    );
  }, [recentEntries, quickEntries]);
}
