import { HISTORY_ENTRY_COUNT } from '@tarelka/core/diary/addFood/userFoods';
import { listLatestEntries } from '../../../repositories/diary/entries/diaryRepository';
import { getCurrentTime } from '../../platform/common/clockStore';
import { createQueryStore } from '../../platform/sync/createQueryStore';

/** The newest diary entries, and the time at which they were read. */
export const useFoodHistory = createQueryStore({
  topics: ['diaryEntries'],
  load: async (records) => ({
    entries: await listLatestEntries(records, HISTORY_ENTRY_COUNT),
    timeMs: getCurrentTime(),
  }),
});
