import isDeepEqual from 'fast-deep-equal';
import {
  createTargetResolver,
  type BaseTargets,
  type TargetHistory,
} from '../../../diary/targets/targetHistory';
import { bodyProfileSchema } from '../../../diary/targets/targetInputs';
import { TARGET_KEYS } from '../../../diary/targets/targets';
import { buildRecord } from '../../../platform/common/collections';
import { formatInstant, type LocalDate } from '../../../platform/common/dates';
import { deriveRecordId } from '../../../platform/sync/registry';
import type { ImportRecord, StoredRecord } from '../records/importRecord';

type Changes = TargetHistory['changes'];

const LAST_DATE = '2199-12-31';

export interface RestoreMoment {
  userId: string;
  today: LocalDate;
  timeMs: number;
}

/** A version 1 export has no changes; its profile and last snapshot hold the same settings. */
function listExportedChanges(records: readonly ImportRecord[]): Changes {
  const changes = records.flatMap((record) =>
    record.table === 'targetChanges' ? { ...record.values, id: record.id } : [],
  );
  const profile = records.find(({ table }) => table === 'profiles');
  const inputs = bodyProfileSchema.safeParse(profile?.values).data;
  if (changes.length > 0 || !inputs) return changes;
  const [snapshot] = records
    .flatMap((record) => (record.table === 'datedTargets' ? record.values : []))
    .sort((first, second) => (first.date < second.date ? 1 : -1));
  const overrides = snapshot?.targets.overrides ?? {};
  return [{ id: '', date: LAST_DATE, createdAt: formatInstant(0), inputs, overrides }];
}

/**
 * The changes that an account made during onboarding are later than the exported ones, and would
 * outrank them. Returns a change that puts the exported settings in force from `today`, or null
 * when they are in force without it.
 */
export function createTargetRestoration(
  records: readonly ImportRecord[],
  storedRecords: Iterable<StoredRecord<'targetChanges'>>,
  { userId, today, timeMs }: RestoreMoment,
): ImportRecord | null {
  const resolveLatest = (changes: Changes): BaseTargets | null =>
    createTargetResolver({ changes, snapshots: [] })(LAST_DATE);
  const exportedChanges = listExportedChanges(records);
  const storedChanges = [...storedRecords].flatMap(({ id, values, isDeleted }) =>
    values && !isDeleted ? { ...values, id } : [],
  );
  const exported = resolveLatest(exportedChanges);
  const allChanges = [...storedChanges, ...exportedChanges.filter(({ id }) => id)];
  if (
    !exported?.inputs ||
    storedChanges.length === 0 ||
    isDeepEqual(exported, resolveLatest(allChanges))
  )
    return null;
  const createdAt = formatInstant(
    allChanges.reduce(
      (latestMs, change) => Math.max(latestMs, Date.parse(change.createdAt) + 1),
      timeMs,
    ),
  );
  const overrides = buildRecord(TARGET_KEYS, (key) => exported.overrides[key] ?? null);
  return {
    table: 'targetChanges',
    id: deriveRecordId(userId, 'targetChanges', `restored:${createdAt}`),
    scope: 'user',
    values: { date: today, createdAt, inputs: exported.inputs, overrides },
    origin: { text: 'targetChanges' },
  };
}
