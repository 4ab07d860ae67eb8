import {
  DEFAULT_DIARY_SETTINGS,
  type DiarySettings,
} from '@tarelka/core/diary/entries/diarySettings';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { getDiaryDate } from '@tarelka/core/platform/common/dayStart';
import type { RecordReader } from '../../platform/sync/RecordReader';

export async function readDiarySettings(reader: RecordReader): Promise<DiarySettings> {
  const [settings] = await reader.listRecords('diarySettings');
  return settings ?? DEFAULT_DIARY_SETTINGS;
}

/** For code that runs without the app's clock store, such as a widget task. */
export async function readDiaryDate(reader: RecordReader, timeMs: number): Promise<LocalDate> {
  return getDiaryDate(timeMs, (await readDiarySettings(reader)).dayStartHour);
}
