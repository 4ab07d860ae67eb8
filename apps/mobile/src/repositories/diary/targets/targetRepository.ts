import type { Profile } from '@tarelka/core/account/profile/profile';
import {
  createTargetResolver,
  type BaseTargets,
  type TargetResolver,
} from '@tarelka/core/diary/targets/targetHistory';
import {
  bodyProfileSchema,
  type TargetEdit,
  type TargetInputs,
} from '@tarelka/core/diary/targets/targetInputs';
import { formatInstant, type LocalDate } from '@tarelka/core/platform/common/dates';
import { deriveRecordId } from '@tarelka/core/platform/sync/registry';
import { findProfile, patchProfile } from '../../account/profile/profileRepository';
import type { RecordReader } from '../../platform/sync/RecordReader';
import type { RecordWriter } from '../../platform/sync/RecordWriter';

/** The topics of a query that reads base targets. */
export const TARGET_TOPICS = ['targetChanges', 'datedTargets'];

export async function loadTargetResolver(reader: RecordReader): Promise<TargetResolver> {
  const [changes, snapshots] = await Promise.all([
    reader.listRecords('targetChanges'),
    reader.listRecords('datedTargets'),
  ]);
  return createTargetResolver({ changes, snapshots });
}

/** Returns the base targets of `date`; for several dates use `loadTargetResolver`. */
export async function findTargets(
  reader: RecordReader,
  date: LocalDate,
): Promise<BaseTargets | null> {
  return (await loadTargetResolver(reader))(date);
}

/**
 * Gives an account that has only snapshots its first change: the profile and the current overrides,
 * from `today` on. The change has a fixed id and sorts first, so every device may create it.
 */
export async function migrateTargetSnapshots(
  writer: RecordWriter,
  today: LocalDate,
): Promise<void> {
  const profile = await findProfile(writer);
  if (!profile || (await writer.listRecords('targetChanges', { limit: 1 })).length > 0) return;
  const [snapshot] = await writer.listRecords('datedTargets', { orderBy: 'date DESC', limit: 1 });
  await writer.saveDefaults('targetChanges', [
    {
      id: deriveRecordId(writer.userId, 'targetChanges', 'migrated'),
      date: today,
      createdAt: formatInstant(0),
      inputs: bodyProfileSchema.parse(profile),
      overrides: snapshot?.targets.overrides ?? {},
    },
  ]);
}

/** The new change sorts after all stored ones, whatever `timeMs` is. */
async function appendChange(
  writer: RecordWriter,
  { inputs = {}, overrides = {} }: TargetEdit,
  date: LocalDate,
  timeMs: number,
): Promise<void> {
  const createdAtMs = (await writer.listRecords('targetChanges')).reduce(
    (latestMs, change) => Math.max(latestMs, Date.parse(change.createdAt) + 1),
    timeMs,
  );
  await writer.saveRecords('targetChanges', [
    { date, createdAt: formatInstant(createdAtMs), inputs, overrides },
  ]);
}

/** Applies `edit` from `today` on, and copies its body measurements to the profile. */
export async function saveTargetEdit(
  writer: RecordWriter,
  edit: TargetEdit,
  today: LocalDate,
  timeMs: number,
): Promise<void> {
  if (Object.keys({ ...edit.inputs, ...edit.overrides }).length === 0) return;
  await migrateTargetSnapshots(writer, today);
  const profilePatch = bodyProfileSchema.partial().parse(edit.inputs ?? {});
  if (Object.keys(profilePatch).length > 0) await patchProfile(writer, profilePatch);
  await appendChange(writer, edit, today, timeMs);
}

export async function insertProfile(
  writer: RecordWriter,
  profile: Profile,
  today: LocalDate,
  timeMs: number = Date.parse(today),
  options: Partial<TargetInputs> = {},
): Promise<void> {
  await writer.saveRecords('profiles', [profile]);
  await appendChange(
    writer,
    { inputs: { ...bodyProfileSchema.parse(profile), ...options } },
    today,
    timeMs,
  );
}
