import {
  FakeHealthSource,
  HEALTH_SCENARIO_KEY,
  HEALTH_SCENARIOS,
  type HealthScenario,
} from '@tarelka/dev-fakes/FakeHealthSource';
import type { HealthServices } from '@tarelka/mobile/src/services/health/metrics/types';
import { getServices } from '@tarelka/mobile/src/stores/platform/common/servicesStore';
import { registerScenarioSwitch } from './healthScenarioSwitch';

async function readScenario(): Promise<HealthScenario> {
  const storedName = await getServices().storage.getItem(HEALTH_SCENARIO_KEY);
  return HEALTH_SCENARIOS.find((scenario) => scenario === storedName) ?? 'full';
}

export function createHealthOverrides(): Partial<HealthServices> {
  registerScenarioSwitch();
  return { healthSource: new FakeHealthSource({ getTime: () => Date.now() }, readScenario) };
}
