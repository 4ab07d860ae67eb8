import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import { getAmountGrams } from '@tarelka/core/food/foods/amount';
import { MAIN_NUTRIENT_KEYS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import { formatInstant } from '@tarelka/core/platform/common/dates';
import { getServerDataEndpoint } from '@tarelka/core/userData/export/endpoints';
import {
  serializeExportDocument,
  serializePage,
  type SerializedLists,
} from '@tarelka/core/userData/export/exportDocument';
import {
  BYTE_ORDER_MARK,
  formatCsvRows,
  type CsvCell,
} from '@tarelka/core/userData/export/spreadsheetCsv';
import { getLanguage, i18n } from '../../../i18n';
import { formattersByLanguage } from '../../../i18n/formatters';
import {
  listHealthSampleRows,
  mapDiaryPages,
  mapRecordPages,
} from '../../../repositories/userData/import/recordPages';
import { readAccount } from '../../account/auth/accountStore';
import { getCurrentTime, getToday } from '../../platform/common/clockStore';
import { requestConfirmation } from '../../platform/common/dialogStore';
import { getServices } from '../../platform/common/servicesStore';
import { getSession, type Session } from '../../platform/sessions/sessionStore';
import { ensureCompleteHistory } from './completeHistory';

const LIST_PAGE_SIZE = 1000;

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
  const records: SerializedLists = {};
  for (const table of getSession().records.registry.tableNames)
    records[table] = await mapRecordPages(session.records, table, (page) =>
      serializePage(page.map(({ isOwn, ...record }) => record)),
    );
  const healthSamples = await listHealthSampleRows(session.records.database);
  const readOnly: SerializedLists = {};
  for (const [name, items] of Object.entries({ ...serverData, healthSamples }))
    readOnly[name] = splitIntoChunks(items, LIST_PAGE_SIZE).map(serializePage);
  const account = { ...(await readAccount(session.records)), id: session.userId };
  await getServices().sharing.shareFile({
    name: `tarelka-${getToday()}.json`,
    mimeType: 'application/json',
    chunks: serializeExportDocument({
      exportedAt: formatInstant(getCurrentTime()),
      account,
      records,
      readOnly,
    }),
  });
}

function buildDiaryHeader(): CsvCell[] {
  const gramSymbol = i18n.t('units.g');
  return [
    ...(['date', 'meal', 'food', 'amount', 'grams'] as const).map((key) =>
      i18n.t(`userData:export.columns.${key}`),
    ),
    ...MAIN_NUTRIENT_KEYS.map(
      (key) =>
        `${i18n.t(`nutrients.${key}`)} (${key === 'kcal' ? i18n.t('units.kcal') : gramSymbol})`,
    ),
  ];
}

/** Orders the entries as the diary shows them; `entries` is in order of date and creation. */
function buildDiaryRows(entries: readonly DiaryEntry[]): CsvCell[][] {
  const { language, formatQuantity } = formattersByLanguage[getLanguage()];
  const getSortKey = ({ date, meal }: DiaryEntry): number => Date.parse(date) + MEALS.indexOf(meal);
  return [...entries]
    .sort((first, second) => getSortKey(first) - getSortKey(second))
    .map(({ date, meal, name, content: { portion, nutrients } }) => [
      date,
      i18n.t(`meals.${meal}`),
      name[language],
      portion && formatQuantity(portion.amount).replace(/\s/g, ' '),
      portion && getAmountGrams(portion.amount),
      ...MAIN_NUTRIENT_KEYS.map((key) => nutrients[key]),
    ]);
}

export async function exportDiary(): Promise<void> {
  const session = getSession();
  const language = getLanguage();
  await ensureCompleteHistory(session);
  const pages = await mapDiaryPages(session.records, (entries) =>
    formatCsvRows(buildDiaryRows(entries), language),
  );
  await getServices().sharing.shareFile({
    name: `tarelka-diary-${getToday()}.csv`,
    mimeType: 'text/csv',
    chunks: [BYTE_ORDER_MARK + formatCsvRows([buildDiaryHeader()], language), ...pages],
  });
}
