import type { DiaryEntryValues } from '../../../diary/entries/entry';
import { groupBy } from '../../../platform/common/collections';
import { isImportedEntryId } from '../records/entryRecords';
import type { StoredRecord, TableRecord } from '../records/importRecord';

export type EntryRecord = TableRecord<'diaryEntries'>;
export type StoredEntry = StoredRecord<'diaryEntries'>;

interface EntryMatch {
  record: EntryRecord;
  /** The id under which the record is added when it has no match. */
  freeId: string;
  stored?: StoredEntry;
  /** `stored` has the same meal, name and energy, but came from another row or source. */
  isEquivalent?: boolean;
}

function getKcal({ content }: DiaryEntryValues): number {
  return Math.round(content.nutrients.kcal);
}

/** Pairs the rows of one date with its stored entries, each at most once, best evidence first. */
export function matchEntries(
  records: readonly EntryRecord[],
  dayEntries: readonly StoredEntry[],
  storedById: ReadonlyMap<string, StoredEntry>,
): EntryMatch[] {
  const matches = records.map((record): EntryMatch => ({ record, freeId: record.id }));
  const matchesByFreeId = new Map(matches.map((match) => [match.freeId, match]));
  const claimedIds = new Set<string>();

  function claimEntries(
    findEntry: (match: EntryMatch) => StoredEntry | undefined,
    isEquivalent = false,
  ): void {
    for (const match of matches) {
      const stored = match.stored ? undefined : findEntry(match);
      if (!stored || claimedIds.has(stored.id)) continue;
      claimedIds.add(stored.id);
      Object.assign(match, { stored, isEquivalent });
      // Rows of one name exchange ids when a newer export orders them differently.
      const displacedMatch = matchesByFreeId.get(stored.id);
      if (!displacedMatch) continue;
      displacedMatch.freeId = match.freeId;
      matchesByFreeId.set(match.freeId, displacedMatch);
    }
  }

  function createNameLookup(
    entries: readonly StoredEntry[],
    getKey: (values: DiaryEntryValues) => string,
  ): (match: EntryMatch) => StoredEntry | undefined {
    const items = entries.flatMap((entry) => {
      const { values } = entry;
      return values
        ? Object.values(values.name).map((name) => ({ entry, key: getKey(values) + name }))
        : [];
    });
    const itemsByKey = groupBy(items.reverse(), ({ key }) => key);
    return ({ record: { values } }) => {
      const stack = itemsByKey.get(getKey(values) + values.name.en) ?? [];
      let entry = stack.pop()?.entry;
      while (entry && claimedIds.has(entry.id)) entry = stack.pop()?.entry;
      return entry;
    };
  }

  if (storedById.size === 0) return matches;
  const isImported = ({ id, values }: StoredEntry): boolean =>
    values !== null && isImportedEntryId(id, values.date);
  claimEntries(({ record }) => {
    const stored = storedById.get(record.id);
    return stored?.values && getKcal(stored.values) === getKcal(record.values) ? stored : undefined;
  });
  claimEntries(({ record }) => storedById.get(record.getEnergyBasedId?.() ?? ''));
  claimEntries(
    createNameLookup(dayEntries, (values) => `${values.meal}|${getKcal(values)}|`),
    true,
  );
  claimEntries(({ freeId }) => storedById.get(freeId));
  // The energy or the meal has changed, in the file or here.
  const changedEntries = dayEntries.filter((entry) => entry.isEdited || isImported(entry));
  claimEntries(createNameLookup(changedEntries, ({ meal }) => `${meal}|`));
  claimEntries(createNameLookup(changedEntries, (values) => `${getKcal(values)}|`));
  return matches;
}
