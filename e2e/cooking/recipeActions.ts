import type { Locator, Page } from '@playwright/test';
import { getButton, getVisibleTestId } from '../support/actions';

export const LIBRARY_PATH = '/plan?view=recipes';

export function getRow(page: Page, testId: string, text: string): Locator {
  return getVisibleTestId(page, testId).filter({ hasText: text });
}

export async function chooseMenuItem(
  page: Page,
  name: string,
  menuLabel = 'More actions',
): Promise<void> {
  await getButton(page, menuLabel).click();
  await page.getByTestId('sheet').getByRole('button', { name }).click();
}
