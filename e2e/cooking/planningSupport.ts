import type { Locator, Page } from '@playwright/test';
import {
  createDinnerSlot,
  createFamilyRecipe,
  createSampleContext,
  saveSamplePlan,
} from '@tarelka/dev-server/samplePlans';
import type { TestUser } from '@tarelka/dev-server/testUser';
import { getVisibleTestId } from '../support/actions';

export const MONDAY = '2026-06-08';
export const TUESDAY = '2026-06-09';
export const MONDAY_MORNING = `${MONDAY}T09:00:00`;

export function getSlotRow(page: Page, date: string, meal: string): Locator {
  return getVisibleTestId(page, `plan-day-${date}`).getByTestId(`plan-slot-${meal}`);
}

export function expandDay(page: Page, date: string): Promise<void> {
  return getVisibleTestId(page, `plan-summary-${date}`).click();
}

export function getListItem(page: Page, name: string | RegExp): Locator {
  return page.getByRole('checkbox', { name, exact: true });
}

export function openView(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Two dinners for four people that need 2 + 4 onions, 300 g of rice and 6 eggs. */
export async function saveOnionPlan(user: TestUser): Promise<void> {
  const pilaf = createFamilyRecipe('Onion pilaf', ['1 onion', '150 g rice', '1 tsp salt']);
  const omelet = createFamilyRecipe('Омлет с луком', ['2 луковицы', '3 яйца']);
  await user.saveRecords('recipes', [pilaf, omelet], 'household');
  await saveSamplePlan(user, MONDAY, createSampleContext({ people: 4, meals: ['dinner'] }), [
    createDinnerSlot(MONDAY, pilaf.id),
    createDinnerSlot(TUESDAY, omelet.id),
  ]);
}
