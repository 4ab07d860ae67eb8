import type { ExportKind } from '@tarelka/core/health/metrics/healthExports';
import { createSerialQueue } from '@tarelka/core/platform/common/serialQueue';
import { getLanguage } from '../../../i18n';
import {
  EXPORT_STATE_TOPIC,
  EXPORT_TABLES,
  patchExportState,
  readExportState,
} from '../../../repositories/health/metrics/exportRepository';
import { exportHealthData } from '../../../services/health/metrics/exportHealthData';
import { getCatalog } from '../../food/catalog/catalogStore';
import { getCurrentTime, getDayStartHour, getToday } from '../../platform/common/clockStore';
import { getServices } from '../../platform/common/servicesStore';
import { showErrorToast } from '../../platform/common/toastStore';
import { getSession, useSessionStore } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export const useExportState = defineLocalQuery({
  topics: [EXPORT_STATE_TOPIC],
  load: ({ database }) => readExportState(database),
});

const enqueueExport = createSerialQueue();

export function runHealthExport(): Promise<void> {
  const session = getSession();
  return enqueueExport(() =>
    exportHealthData({
      database: session.records.database,
      source: getServices().healthSource,
      getCatalog,
      language: getLanguage(),
      timeMs: getCurrentTime(),
      dayStartHour: getDayStartHour(),
    }),
  ).catch((error: unknown) => {
    // Signing out closes the database under a running export.
    if (useSessionStore.getState().session === session) showErrorToast(error);
  });
}

/** Exports after each local or pulled change of an exported table. Returns the stop function. */
export function startHealthExports(): () => void {
  const session = getSession();
  return session.records.database.subscribeToChanges((topics) => {
    const isRelevant = Object.values(EXPORT_TABLES).some((table) => topics.has(table));
    if (isRelevant && useSessionStore.getState().session === session) void runHealthExport();
  });
}

/** Resolves to false when the write permission is refused. Disabling keeps what was written. */
export async function setExportEnabled(kind: ExportKind, isEnabled: boolean): Promise<boolean> {
  const { healthSource } = getServices();
  if (isEnabled) {
    await healthSource.requestWriteAccess(kind);
    if (!(await healthSource.listWritableKinds()).includes(kind)) return false;
  }
  await getSession().records.database.runTransaction(async (transaction) => {
    const { startDates } = await readExportState(transaction);
    await patchExportState(transaction, {
      startDates: { ...startDates, [kind]: isEnabled ? getToday() : undefined },
    });
  });
  await runHealthExport();
  return true;
}
