import { TARGET_TOPICS } from '../../../repositories/diary/targets/targetRepository';
import { HEALTH_CONNECTION_TOPIC } from '../../../repositories/health/metrics/connectionRepository';
import { HEALTH_SAMPLES_TOPIC } from '../../../repositories/health/metrics/sampleRepository';
import { loadDailySummary } from '../../../services/health/metrics/dailySummary';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

/** `useDailySummary(date)` gives the scores of `date` and the coach's inputs. */
export const useDailySummary = defineLocalQuery({
  topics: [
    HEALTH_CONNECTION_TOPIC,
    HEALTH_SAMPLES_TOPIC,
    'activities',
    'diaryEntries',
    'waterLogs',
    'profiles',
    ...TARGET_TOPICS,
  ],
  load: loadDailySummary,
});
