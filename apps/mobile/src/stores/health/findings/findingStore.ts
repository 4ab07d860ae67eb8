import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { loadAnswers } from '../../../repositories/health/findings/findingRepository';
import { HEALTH_SAMPLES_TOPIC } from '../../../repositories/health/metrics/sampleRepository';
import { getCatalog } from '../../food/catalog/catalogStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export const useAnswers = defineLocalQuery({
  topics: ['diaryEntries', HEALTH_SAMPLES_TOPIC],
  load: async ({ database }, today: LocalDate, dayStartHour: number) =>
    loadAnswers(database, await getCatalog(), today, dayStartHour),
});
