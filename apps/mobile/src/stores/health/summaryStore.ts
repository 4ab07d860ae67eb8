import { HEALTH_CONNECTION_TOPIC } from '../../repositories/health/connectionRepository';
import { HEALTH_SAMPLES_TOPIC } from '../../repositories/health/sampleRepository';
import { loadDailySummary } from '../../services/health/dailySummary';
import { createQueryStore } from '../createQueryStore';

/** `useDailySummary(date)` gives the scores of `date` and the coach's inputs. */
export const useDailySummary = createQueryStore({
  topics: [
    HEALTH_CONNECTION_TOPIC,
    HEALTH_SAMPLES_TOPIC,
    'activities',
    'diaryEntries',
    'waterLogs',
    'profiles',
    'datedTargets',
  ],
  load: loadDailySummary,
});
