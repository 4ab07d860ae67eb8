import { HISTORY_ENTRY_COUNT } from '@tarelka/core/diary/addFood/userFoods';
import {
  listLatestEntries,
  listQuickEntries,
} from '../../../repositories/diary/entries/diaryRepository';
import { getCurrentTime } from '../../platform/common/clockStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

const MAX_QUICK_ENTRY_NAME_COUNT = 1000;

/** The newest diary entries, and the time at which they were read. */
export const useFoodHistory = defineLocalQuery({
  topics: ['diaryEntries'],
  load: async (records) => ({
    entries: await listLatestEntries(records, HISTORY_ENTRY_COUNT),
    timeMs: getCurrentTime(),
  }),
});

export const useQuickEntries = defineLocalQuery({
  topics: ['diaryEntries'],
  load: (records) => listQuickEntries(records, MAX_QUICK_ENTRY_NAME_COUNT),
});
