import type { Profile } from '@tarelka/core/account/profile/profile';
import {
  computeTargets,
  type DatedTargets,
  type Targets,
} from '@tarelka/core/diary/targets/targets';
import { getYear, type LocalDate } from '@tarelka/core/platform/common/dates';
import isDeepEqual from 'fast-deep-equal';
import { findProfile } from '../../account/profile/profileRepository';
import type { RecordReader } from '../../platform/sync/RecordReader';
import type { RecordWriter } from '../../platform/sync/RecordWriter';

const TARGET_INPUT_FIELDS = [
  'sex',
  'birthYear',
  'heightCm',
  'weightKg',
  'activity',
  'goal',
] as const;

/** Lists every change of targets in date order. */
export function listDatedTargets(reader: RecordReader): Promise<DatedTargets[]> {
  return reader.listRecords('datedTargets', { orderBy: 'date' });
}

/** Returns the targets in force on `date`; dates before the first record use that record. */
export async function findTargets(
  reader: RecordReader,
  date: LocalDate,
): Promise<DatedTargets['targets'] | null> {
  const [latest] = await reader.listRecords('datedTargets', {
    where: 'date <= ?',
    parameters: [date],
    orderBy: 'date DESC',
    limit: 1,
  });
  const record =
    latest ?? (await reader.listRecords('datedTargets', { orderBy: 'date', limit: 1 }))[0];
  return record?.targets ?? null;
}

/** Recomputes the targets from `today` on. Without `newOverrides`, the current ones are kept. */
export async function recomputeTargets(
  writer: RecordWriter,
  today: LocalDate,
  newOverrides?: Partial<Targets>,
): Promise<void> {
  const profile = await findProfile(writer);
  if (!profile) throw new Error('recomputeTargets requires a stored profile');
  const current = await findTargets(writer, today);
  const overrides = newOverrides ?? current?.overrides ?? {};
  const targets = { overrides, values: computeTargets(profile, getYear(today), overrides) };
  if (isDeepEqual(targets, current)) return;
  await writer.saveRecords('datedTargets', [{ date: today, targets }]);
}

export async function insertProfile(
  writer: RecordWriter,
  profile: Profile,
  today: LocalDate,
): Promise<void> {
  await writer.saveRecords('profiles', [profile]);
  await recomputeTargets(writer, today);
}

export async function patchProfile(
  writer: RecordWriter,
  patch: Partial<Profile>,
  today: LocalDate,
): Promise<void> {
  const [profile] = await writer.listRecords('profiles');
  if (!profile) throw new Error('patchProfile requires a stored profile');
  await writer.updateRecord('profiles', profile.id, patch);
  if (TARGET_INPUT_FIELDS.some((field) => field in patch)) await recomputeTargets(writer, today);
}
