import {
  listLearnedCorrections,
  type LearnedCorrection,
} from '@tarelka/core/diary/capture/learnedCorrections';
import type { ReviewEntry } from '@tarelka/core/diary/capture/mealReview';
import type { ReviewRow } from '@tarelka/core/diary/capture/reviewRows';
import { createPhraseKey } from '@tarelka/core/food/parsing/phraseKey';
import { i18n } from '../../../i18n';
import type { RecordReader } from '../../../repositories/platform/sync/RecordReader';
import type { RecordWriter } from '../../../repositories/platform/sync/RecordWriter';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { deleteRecordsWithUndo } from '../../platform/sync/recordActions';
import { logEntries } from '../entries/diaryStore';

export const useCorrections = defineLocalQuery({
  topics: ['phraseCorrections'],
  load: (records) => records.listRecords('phraseCorrections', { orderBy: 'rowid DESC' }),
});

/** Lists the records of every inflection of `phrases`. */
async function listCorrectionIds(
  reader: RecordReader,
  phrases: readonly string[],
): Promise<string[]> {
  const keys = new Set(phrases.map((phrase) => createPhraseKey(phrase)));
  const records = await reader.listRecords('phraseCorrections');
  return records.filter(({ phrase }) => keys.has(createPhraseKey(phrase))).map(({ id }) => id);
}

async function saveCorrections(
  writer: RecordWriter,
  corrections: LearnedCorrection[],
): Promise<void> {
  if (corrections.length === 0) return;
  const previousIds = await listCorrectionIds(
    writer,
    corrections.map(({ phrase }) => phrase),
  );
  const savedIds = await writer.saveRecords('phraseCorrections', corrections);
  await writer.deleteRecords(
    'phraseCorrections',
    previousIds.filter((id) => !savedIds.includes(id)),
  );
}

/** Logs `entries` and, in the same transaction, remembers the corrections made in `rows`. */
export function logReview(
  entries: readonly ReviewEntry[],
  rows: readonly ReviewRow[],
): Promise<string[]> {
  return logEntries(entries, (writer) => saveCorrections(writer, listLearnedCorrections(rows)));
}

export async function deleteCorrection(phrase: string): Promise<void> {
  const ids = await listCorrectionIds(getSession().records, [phrase]);
  await deleteRecordsWithUndo(
    'phraseCorrections',
    ids,
    i18n.t('capture:corrections.deleted', { phrase }),
  );
}
