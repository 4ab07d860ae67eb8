import { getEntryNutrients } from '@tarelka/core/diary/entries/entryNutrients';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import {
  EXPORT_KINDS,
  getMealTime,
  getTimeOnDate,
  type ExportKind,
  type HealthExport,
} from '@tarelka/core/health/metrics/healthExports';
import type { HealthSource } from '@tarelka/core/health/metrics/HealthSource';
import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { getLocalDate } from '@tarelka/core/platform/common/dates';
import type { Language } from '@tarelka/core/platform/common/language';
import type { RecordValues } from '@tarelka/core/platform/sync/registry';
import type { LocalDatabase } from '../../../db/LocalDatabase';
import {
  deleteExportRow,
  listPendingExports,
  patchExportState,
  readExportState,
  saveExportRow,
  type ExportState,
  type PendingExport,
} from '../../../repositories/health/metrics/exportRepository';

const WATER_HOUR = 12;
const WEIGHT_HOUR = 7;

interface ExportContext {
  database: LocalDatabase;
  source: HealthSource;
  getCatalog: () => Promise<Catalog>;
  language: Language;
  timeMs: number;
  dayStartHour: number;
}

async function buildExport(
  { getCatalog, language, dayStartHour }: ExportContext,
  kind: ExportKind,
  id: string,
  content: string,
): Promise<HealthExport> {
  const values: unknown = JSON.parse(content);
  switch (kind) {
    case 'meal': {
      const entry = values as RecordValues<'diaryEntries'>;
      const nutrients = getEntryNutrients(entry, await getCatalog());
      return {
        id,
        kind,
        nutrients,
        name: entry.name[language],
        meal: entry.meal,
        timeMs: getMealTime(entry, dayStartHour),
      };
    }
    case 'water': {
      const { date, ml, createdAt } = values as RecordValues<'waterLogs'>;
      return { id, kind, ml, timeMs: getTimeOnDate(date, WATER_HOUR, createdAt) };
    }
    case 'weight': {
      const { date, weightKg } = values as RecordValues<'weights'>;
      return { id, kind, weightKg, timeMs: getTimeOnDate(date, WEIGHT_HOUR) };
    }
    case 'workout': {
      const { type, title, start, minutes } = values as RecordValues<'activities'>;
      return {
        id,
        kind,
        type,
        title: title?.[language] ?? null,
        timeMs: Date.parse(start),
        durationMs: minutes * MINUTE_MS,
      };
    }
  }
}

async function applyExport(
  context: ExportContext,
  kind: ExportKind,
  { id, content, version: previousVersion }: PendingExport,
): Promise<void> {
  const { database, source, timeMs } = context;
  if (content === null) {
    await source.deleteRecord(kind, id);
    return database.runTransaction((transaction) => deleteExportRow(transaction, id));
  }
  const record = await buildExport(context, kind, id, content);
  // The time also exceeds the versions of an earlier installation.
  const version = Math.max(previousVersion + 1, timeMs);
  const saveRow = (rowContent: string | null): Promise<void> =>
    database.runTransaction((transaction) =>
      saveExportRow(transaction, kind, { id, version, content: rowContent }),
    );
  await saveRow(null);
  // Health Connect refuses a record that starts in the future.
  await source.writeRecord({ ...record, timeMs: Math.min(record.timeMs, timeMs) }, version);
  await saveRow(content);
}

/** A failed record does not block the others; a rate limit ends the run. */
async function applyExports(
  context: ExportContext,
  startDates: ExportState['startDates'],
): Promise<ExportState['failure']> {
  const { database, source, timeMs } = context;
  if ((await source.getAvailability()) !== 'available') return 'failed';
  const writableKinds = await source.listWritableKinds();
  let failure: ExportState['failure'] = null;
  for (const kind of EXPORT_KINDS) {
    const startDate = startDates[kind];
    if (!startDate) continue;
    if (!writableKinds.includes(kind)) {
      failure = 'denied';
      continue;
    }
    for (const pending of await listPendingExports(
      database,
      kind,
      startDate,
      getLocalDate(timeMs),
    )) {
      try {
        await applyExport(context, kind, pending);
      } catch (error) {
        failure ??= 'failed';
        if (getErrorCode(error) === 'health_rate_limited') return failure;
      }
    }
  }
  return failure;
}

/** Makes the health store's copies equal to the records. A failure is stored in the export state. */
export async function exportHealthData(context: ExportContext): Promise<void> {
  const { database } = context;
  const state = await readExportState(database);
  const failure =
    Object.keys(state.startDates).length > 0
      ? await applyExports(context, state.startDates).catch(() => 'failed' as const)
      : null;
  if (failure !== state.failure)
    await database.runTransaction((transaction) => patchExportState(transaction, { failure }));
}
