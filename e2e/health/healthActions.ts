import type { Page } from '@playwright/test';
import { HEALTH_SCENARIO_KEY, type HealthScenario } from '@tarelka/dev-fakes/FakeHealthSource';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { getVisibleTestId } from '../support/actions';

export function createScenarioOptions(scenario: HealthScenario) {
  return { localStorage: { [HEALTH_SCENARIO_KEY]: scenario } };
}

/** A device time far from midnight, so that no flow crosses into another date. */
export function getLocalNoon(): string {
  return new Date(new Date(getTestTime()).setHours(12, 0, 0, 0)).toISOString();
}

export function openWorkout(page: Page, title: string): Promise<void> {
  return getVisibleTestId(page, 'workout').filter({ hasText: title }).getByRole('button').click();
}
