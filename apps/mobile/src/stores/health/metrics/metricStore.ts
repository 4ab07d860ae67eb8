import type { DailyValue, HealthMetric } from '@tarelka/core/health/metrics/samples';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import {
  listMetricTrends,
  listMetricValues,
} from '../../../repositories/health/metrics/metricRepository';
import { HEALTH_SAMPLES_TOPIC } from '../../../repositories/health/metrics/sampleRepository';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export const useMetricTrends = defineLocalQuery({
  topics: [HEALTH_SAMPLES_TOPIC],
  load: ({ database }, today: LocalDate) => listMetricTrends(database, today),
});

/**
 * `useMetricValues(metric, startDate, endDate)` lists one value per date with data: the
 * de-duplicated total for `steps`, the latest kilograms for `weight`. Empty without permission.
 */
export const useMetricValues = defineLocalQuery({
  topics: [HEALTH_SAMPLES_TOPIC],
  load: (
    { database },
    metric: HealthMetric,
    startDate: LocalDate,
    endDate: LocalDate,
  ): Promise<DailyValue[]> => listMetricValues(database, metric, startDate, endDate),
});
