import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import { useState } from 'react';

export interface EntrySelection {
  /** Null outside selection mode. */
  ids: readonly string[] | null;
  selectEntries: (entries: readonly DiaryEntry[]) => void;
  /** Also starts selection mode. */
  toggleEntry: (id: string) => void;
  endSelection: () => void;
}

export function useEntrySelection(): EntrySelection {
  const [ids, setIds] = useState<readonly string[] | null>(null);
  return {
    ids,
    selectEntries: (entries) => setIds(entries.map(({ id }) => id)),
    toggleEntry: (id) =>
      setIds((current) =>
        current?.includes(id) ? current.filter((other) => other !== id) : [...(current ?? []), id],
      ),
    endSelection: () => setIds(null),
  };
}
