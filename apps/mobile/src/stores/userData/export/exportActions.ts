import { ApiError } from '@tarelka/core/platform/api/errors';
import { formatInstant } from '@tarelka/core/platform/common/dates';
import { getServerDataEndpoint } from '@tarelka/core/userData/export/endpoints';
import { i18n } from '../../../i18n';
import {
  visitHealthSamplePages,
  visitRecordPages,
} from '../../../repositories/userData/import/recordPages';
import { readAccount } from '../../account/auth/accountStore';
import { getCurrentTime } from '../../platform/common/clockStore';
import { requestConfirmation } from '../../platform/common/dialogStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession, type Session } from '../../platform/sessions/sessionStore';
import { ensureCompleteHistory } from './completeHistory';
import { ExportWriter } from './ExportWriter';

/** Without the server, asks whether the device's data is enough; null means that it is not. */
async function downloadServerData({ api }: Session): Promise<Record<string, object[]> | null> {
  try {
    return getServerDataEndpoint.response.parse(await api.callEndpoint(getServerDataEndpoint, {}));
  } catch (error) {
    if (!(error instanceof ApiError) || (error.status >= 400 && error.status < 500)) throw error;
    const isConfirmed = await requestConfirmation({
      title: i18n.t('userData:export.offline.title'),
      message: i18n.t('userData:export.offline.message'),
      confirmLabel: i18n.t('userData:export.offline.confirm'),
    });
    return isConfirmed ? {} : null;
  }
}

export async function exportAllData(): Promise<void> {
  const session = getSession();
  await ensureCompleteHistory(session);
  const serverData = await downloadServerData(session);
  if (!serverData) return;
  const { records, userId } = session;
  const account = { ...(await readAccount(records)), id: userId };
  const files = serverData.files as { id: string; mimeType: string }[] | undefined;
  const writer = new ExportWriter(
    { exportedAt: formatInstant(getCurrentTime()), account },
    files !== undefined,
  );

  for (const table of records.registry.tableNames)
    await visitRecordPages(records, table, (page) =>
      writer.addRecords(
        table,
        page.map(({ isOwn, ...record }) => (isOwn ? record : { ...record, isOwn })),
      ),
    );
  for (const [name, items] of Object.entries(serverData))
    await writer.addReadOnlyItems(name, items);
  await visitHealthSamplePages(records.database, (page) =>
    writer.addReadOnlyItems('healthSamples', page),
  );
  await writer.addRemainingPhotos(
    (files ?? []).filter(({ mimeType }) => mimeType.startsWith('image/')).map(({ id }) => id),
  );
  await writer.shareArchive(true);
  const count = writer.missingPhotoIds.size;
  if (count > 0)
    showToast({ message: i18n.t('userData:export.missingPhotos', { count }), isError: true });
}
