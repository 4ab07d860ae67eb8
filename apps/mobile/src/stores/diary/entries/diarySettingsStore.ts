import {
  DEFAULT_DIARY_SETTINGS,
  type DiarySettings,
} from '@tarelka/core/diary/entries/diarySettings';
import { readDiarySettings } from '../../../repositories/diary/entries/diarySettingsRepository';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export const useDiarySettings = defineLocalQuery({
  topics: ['diarySettings'],
  hasPriority: true,
  load: readDiarySettings,
});

/** A function `patch` receives the stored settings, so that rapid edits build on each other. */
export function updateDiarySettings(
  patch: Partial<DiarySettings> | ((settings: DiarySettings) => Partial<DiarySettings>),
): Promise<void> {
  return getSession().records.runWrite(async (writer) =>
    writer.upsertFields(
      'diarySettings',
      DEFAULT_DIARY_SETTINGS,
      typeof patch === 'function' ? patch(await readDiarySettings(writer)) : patch,
    ),
  );
}
