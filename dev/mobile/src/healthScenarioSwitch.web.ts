import { HEALTH_SCENARIO_KEY } from '@tarelka/dev-fakes/FakeHealthSource';

/** Stores the scenario of an address such as `/health?health=denied`. */
export function registerScenarioSwitch(): void {
  const scenario = new URLSearchParams(location.search).get('health');
  if (scenario) localStorage.setItem(HEALTH_SCENARIO_KEY, scenario);
}
