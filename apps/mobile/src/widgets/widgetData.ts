import type { Profile } from '@tarelka/core/account/profile/profile';
import { sumEntryKcal } from '@tarelka/core/diary/entries/entryTotals';
import { GLASS_ML } from '@tarelka/core/diary/entries/water';
import { formatInstant, type LocalDate } from '@tarelka/core/platform/common/dates';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { createSerialQueue } from '@tarelka/core/platform/common/serialQueue';
import { deriveRecordId } from '@tarelka/core/platform/sync/registry';
import { findProfile } from '../repositories/account/profile/profileRepository';
import {
  insertWaterLog,
  listEntries,
  listWaterLogs,
} from '../repositories/diary/entries/diaryRepository';
import { readDiaryDate } from '../repositories/diary/entries/diarySettingsRepository';
import { findDayTargets } from '../repositories/diary/targets/dayTargetRepository';
import { loadActivityEnergy } from '../repositories/health/scores/activityEnergy';
import type { RecordRepository } from '../repositories/platform/sync/RecordRepository';
import type { AppServices } from '../services/platform/common/AppServices';
import { openAccountRecords, readCredentials } from '../services/platform/sessions/accountStorage';
import { useSessionStore } from '../stores/platform/sessions/sessionStore';

export interface DayTotals extends Pick<Profile, 'unitSystem'> {
  eatenKcal: number;
  targetKcal: number;
  waterMl: number;
  targetWaterMl: number;
}

const enqueueOperation = createSerialQueue();

async function runOperation<Result>(
  services: AppServices,
  operation: (records: RecordRepository) => Promise<Result>,
): Promise<Result | null> {
  const { session, status } = useSessionStore.getState();
  if (session) return operation(session.records);
  // The stored credentials are deleted only after the status has changed.
  const credentials =
    status === 'signedOut' || status === 'expired' ? null : await readCredentials(services);
  if (!credentials) return null;
  const records = await openAccountRecords(services, credentials.userId);
  try {
    return await operation(records);
  } finally {
    await records.database.close();
  }
}

/**
 * Runs `operation` on the signed-in account's database, or resolves to null when signed out. A
 * running app lends its connection, so its screens and its sync see a write at once. Calls run
 * in order, because Android starts a task for each tap without waiting for the previous one.
 */
export function runWithAccountRecords<Result>(
  services: AppServices,
  operation: (records: RecordRepository) => Promise<Result>,
): Promise<Result | null> {
  return enqueueOperation(() => runOperation(services, operation));
}

/** Null before onboarding. */
export async function readDayTotals(
  records: RecordRepository,
  date: LocalDate,
): Promise<DayTotals | null> {
  const [profile, targets, entries, waterLogs] = await Promise.all([
    findProfile(records),
    findDayTargets(records, date, loadActivityEnergy),
    listEntries(records, date),
    listWaterLogs(records, date),
  ]);
  if (!profile || !targets) return null;
  return {
    unitSystem: profile.unitSystem,
    eatenKcal: sumEntryKcal(entries),
    targetKcal: targets.values.kcal,
    waterMl: sumBy(waterLogs, ({ ml }) => ml),
    targetWaterMl: targets.values.waterMl,
  };
}

async function readGlassMl(records: RecordRepository): Promise<number> {
  return GLASS_ML[(await findProfile(records))?.unitSystem ?? 'metric'];
}

export async function logGlass(records: RecordRepository, timeMs: number): Promise<void> {
  const ml = await readGlassMl(records);
  const date = await readDiaryDate(records, timeMs);
  await records.runWrite((writer) => insertWaterLog(writer, date, ml, timeMs));
}

/** Logs one glass per tap. Ids derive from the tap times, so importing a tap again has no effect. */
export async function importGlassTaps(
  records: RecordRepository,
  tapTimesMs: readonly number[],
): Promise<void> {
  const ml = await readGlassMl(records);
  await records.runWrite(async (writer) => {
    for (const timeMs of tapTimesMs) {
      const id = deriveRecordId(writer.userId, 'waterLogs', `widget:${timeMs}`);
      await writer.saveDefaults('waterLogs', [
        { id, date: await readDiaryDate(writer, timeMs), ml, createdAt: formatInstant(timeMs) },
      ]);
    }
  });
}
