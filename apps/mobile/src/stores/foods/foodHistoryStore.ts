import { HISTORY_ENTRY_COUNT } from '@tarelka/core/foods/userFoods';
import { listLatestEntries } from '../../repositories/diaryRepository';
import { getCurrentTime } from '../clockStore';
import { createQueryStore } from '../createQueryStore';

/** The newest diary entries, and the time at which they were read. */
export const useFoodHistory = createQueryStore({
  topics: ['diaryEntries'],
  load: async (records) => ({
    entries: await listLatestEntries(records, HISTORY_ENTRY_COUNT),
    timeMs: getCurrentTime(),
  }),
});
