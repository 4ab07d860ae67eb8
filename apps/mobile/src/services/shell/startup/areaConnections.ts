import { syncRegistry } from '@tarelka/core/shell/syncRegistry/syncRegistry';
import type { DeviceWeightReader } from '../../../repositories/diary/progress/weightRepository';
import type { ActivityEnergyLoader } from '../../../repositories/diary/targets/dayTargetRepository';
import { listMetricValues } from '../../../repositories/health/metrics/metricRepository';
import { loadActivityEnergy } from '../../../repositories/health/scores/activityEnergy';
import type { AppServices } from '../../platform/common/AppServices';

interface AreaConnections {
  listDeviceWeights: DeviceWeightReader;
  loadActivityEnergy: ActivityEnergyLoader;
}

declare module '../../platform/common/AppServices' {
  interface AppServices extends AreaConnections {}
}

/** What the stores of an earlier area need from a later one; they read it from `getServices()`. */
export const areaConnections: AreaConnections & Pick<AppServices, 'syncRegistry'> = {
  syncRegistry,
  loadActivityEnergy,
  async listDeviceWeights(reader, startDate, endDate) {
    const values = await listMetricValues(reader, 'weight', startDate, endDate);
    return values.map(({ date, value }) => ({ date, weightKg: value }));
  },
};
