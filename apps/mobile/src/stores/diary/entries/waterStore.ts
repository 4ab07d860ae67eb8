import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { i18n } from '../../../i18n';
import { insertWaterLog, listWaterLogs } from '../../../repositories/diary/entries/diaryRepository';
import { getCurrentTime } from '../../platform/common/clockStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export const useWaterDay = defineLocalQuery({
  topics: ['waterLogs'],
  async load(records, date: LocalDate) {
    const logs = await listWaterLogs(records, date);
    return { logs, totalMl: sumBy(logs, ({ ml }) => ml) };
  },
});

export async function logWater(date: LocalDate, ml: number): Promise<void> {
  const { records } = getSession();
  const ids = await records.runWrite((writer) =>
    insertWaterLog(writer, date, ml, getCurrentTime()),
  );
  showToast({
    message: i18n.t('diary:water.added'),
    onUndo: () => records.runWrite((writer) => writer.deleteRecords('waterLogs', ids)),
  });
}
