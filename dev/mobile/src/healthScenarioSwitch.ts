import {
  HEALTH_SCENARIO_KEY,
  HEALTH_SCENARIOS,
  type HealthScenario,
} from '@tarelka/dev-fakes/FakeHealthSource';
import { refreshHealthData } from '@tarelka/mobile/src/stores/health/metrics/connectionStore';
import { getServices } from '@tarelka/mobile/src/stores/platform/common/servicesStore';
import { registerDevMenuItems } from 'expo-dev-client';

async function selectScenario(scenario: HealthScenario): Promise<void> {
  await getServices().storage.setItem(HEALTH_SCENARIO_KEY, scenario);
  await refreshHealthData({ isForced: true });
}

/** Adds one item per scenario to the developer menu. */
export function registerScenarioSwitch(): void {
  void registerDevMenuItems(
    HEALTH_SCENARIOS.map((scenario) => ({
      name: `Health: ${scenario}`,
      callback: () => void selectScenario(scenario),
    })),
  );
}
