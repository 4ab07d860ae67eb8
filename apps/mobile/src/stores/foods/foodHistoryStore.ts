import { listLatestEntries } from '../../repositories/diaryRepository';
import { getCurrentTime } from '../clockStore';
import { createQueryStore } from '../createQueryStore';

/** About a month of a full diary; the cost stays constant as the history grows. */
const HISTORY_ENTRY_COUNT = 300;

/** The newest diary entries, and the time at which they were read. */
export const useFoodHistory = createQueryStore({
  topics: ['diaryEntries'],
  load: async (records) => ({
    entries: await listLatestEntries(records, HISTORY_ENTRY_COUNT),
    timeMs: getCurrentTime(),
  }),
});
