import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import { getEntryNutrients } from '@tarelka/core/diary/entries/entryNutrients';
import { findEntryTime } from '@tarelka/core/diary/entries/entryTime';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import { getAmountGrams } from '@tarelka/core/food/foods/amount';
import {
  DETAIL_NUTRIENT_KEYS,
  MAIN_NUTRIENT_KEYS,
  NUTRIENTS,
  type NutrientKey,
} from '@tarelka/core/food/nutrition/nutrientRegistry';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import { createTimeSlicer } from '@tarelka/core/platform/common/timeSlicer';
import {
  BYTE_ORDER_MARK,
  formatCsvRows,
  type CsvCell,
} from '@tarelka/core/userData/export/spreadsheetCsv';
import { getLanguage, i18n } from '../../../i18n';
import { formattersByLanguage } from '../../../i18n/formatters';
import { visitDiaryPages } from '../../../repositories/userData/import/recordPages';
import { getCatalog } from '../../food/catalog/catalogStore';
import { getDayStartHour, getToday } from '../../platform/common/clockStore';
import { getServices } from '../../platform/common/servicesStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { ensureCompleteHistory } from './completeHistory';

const ROW_BATCH_SIZE = 100;

function buildDiaryHeader(): CsvCell[] {
  const formatNutrient = (key: NutrientKey): string =>
    `${i18n.t(`nutrients.${key}`)} (${i18n.t(`units.${NUTRIENTS[key].unit}`)})`;
  return [
    ...(['date', 'meal', 'food', 'amount', 'grams'] as const).map((key) =>
      i18n.t(`userData:export.columns.${key}`),
    ),
    ...MAIN_NUTRIENT_KEYS.map(formatNutrient),
    i18n.t('userData:export.columns.time'),
    ...DETAIL_NUTRIENT_KEYS.map(formatNutrient),
  ];
}

function buildDiaryRow(entry: DiaryEntry, catalog: Catalog): CsvCell[] {
  const { language, formatQuantity } = formattersByLanguage[getLanguage()];
  const { portion } = entry.content;
  const nutrients = getEntryNutrients(entry, catalog);
  return [
    entry.date,
    i18n.t(`meals.${entry.meal}`),
    entry.name[language],
    portion && formatQuantity(portion.amount).replace(/\s/g, ' '),
    portion && getAmountGrams(portion.amount),
    ...MAIN_NUTRIENT_KEYS.map((key) => nutrients[key]),
    // The creation time of an imported entry is not a time of eating.
    entry.inputMethod === 'import' ? (entry.time ?? null) : findEntryTime(entry, getDayStartHour()),
    ...DETAIL_NUTRIENT_KEYS.map((key) => nutrients[key] ?? null),
  ];
}

/** Orders the entries as the diary shows them; `entries` is in order of date and creation. */
function sortByMeal(entries: readonly DiaryEntry[]): DiaryEntry[] {
  const getSortKey = ({ date, meal }: DiaryEntry): number => Date.parse(date) + MEALS.indexOf(meal);
  return [...entries].sort((first, second) => getSortKey(first) - getSortKey(second));
}

export async function exportDiary(): Promise<void> {
  const session = getSession();
  const language = getLanguage();
  await ensureCompleteHistory(session);
  const catalog = await getCatalog();
  const yieldIfDue = createTimeSlicer();
  const chunks = [BYTE_ORDER_MARK + formatCsvRows([buildDiaryHeader()], language)];
  await visitDiaryPages(session.records, async (entries) => {
    for (const batch of splitIntoChunks(sortByMeal(entries), ROW_BATCH_SIZE)) {
      await yieldIfDue();
      const rows = batch.map((entry) => buildDiaryRow(entry, catalog));
      chunks.push(formatCsvRows(rows, language));
    }
  });
  await getServices().sharing.shareFile({
    name: `tarelka-diary-${getToday()}.csv`,
    mimeType: 'text/csv',
    chunks,
  });
}
