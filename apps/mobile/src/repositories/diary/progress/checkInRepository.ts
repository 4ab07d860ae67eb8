import type { Profile } from '@tarelka/core/account/profile/profile';
import type { Targets } from '@tarelka/core/diary/targets/targets';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { RecordReader } from '../../platform/sync/RecordReader';
import type { RecordWriter } from '../../platform/sync/RecordWriter';
import { findTargets, patchProfile, recomputeTargets } from '../targets/targetRepository';

export async function findLastCheckInDate(
  reader: RecordReader,
  today: LocalDate,
): Promise<LocalDate | null> {
  const [checkIn] = await reader.listRecords('checkIns', {
    where: 'date <= ?',
    parameters: [today],
    orderBy: 'date DESC',
    limit: 1,
  });
  return checkIn?.date ?? null;
}

/** Returns a list with the id of the record. */
export async function saveCheckIn(
  writer: RecordWriter,
  date: LocalDate,
  acceptedKcal: number | null,
): Promise<string[]> {
  return writer.saveRecords('checkIns', [{ date, acceptedKcal }]);
}

/** Sets the profile weight and the overrides, and recomputes the targets from `today` on. */
export async function saveTargetInputs(
  writer: RecordWriter,
  today: LocalDate,
  weightKg: number,
  overrides: Partial<Targets>,
): Promise<void> {
  await patchProfile(writer, { weightKg }, today);
  await recomputeTargets(writer, today, overrides);
}

/**
 * Removes a kcal override that a check-in set when `patch` changes the goal or the activity level,
 * which the override would otherwise mask. An override that the user typed stays.
 */
export async function clearCheckInOverride(
  writer: RecordWriter,
  patch: Partial<Profile>,
  today: LocalDate,
): Promise<void> {
  if (!('goal' in patch || 'activity' in patch)) return;
  const [checkIn] = await writer.listRecords('checkIns', {
    where: `fields ->> '$.acceptedKcal' IS NOT NULL`,
    orderBy: 'date DESC',
    limit: 1,
  });
  const { kcal, ...otherOverrides } = (await findTargets(writer, today))?.overrides ?? {};
  if (checkIn && checkIn.acceptedKcal === kcal)
    await recomputeTargets(writer, today, otherOverrides);
}
