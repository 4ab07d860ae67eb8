import { expect, type Locator, type Page } from '@playwright/test';
import type { TableName } from '@tarelka/core/platform/sync/registry';
import type { TestServer } from '@tarelka/dev-server/testServer';
import { listRecords } from '@tarelka/server/modules/platform/sync/serverRecords';
import { getButton, getField, getVisibleTestId } from './actions';

export async function signIn(page: Page, inbox: TestServer['inbox'], email: string): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').waitFor();
  await getField(page, 'Code').fill(inbox.getLatestCode(email) ?? '');
}

/** Answers for a lightly active person born in 1990, 165 cm and 70 kg, who wants to lose weight. */
export async function answerOnboarding(page: Page, sex: 'Female' | 'Male'): Promise<void> {
  const continueButton = getButton(page, 'Continue');
  await page.getByRole('radio', { name: sex, exact: true }).click();
  await continueButton.click();
  await getField(page, 'Year of birth').fill('1990');
  await continueButton.click();
  await page.getByRole('tab', { name: 'Metric' }).click();
  await getField(page, 'Height').fill('165');
  await getField(page, 'Weight').fill('70');
  await continueButton.click();
  await page.getByRole('radio', { name: 'Lightly active' }).click();
  await continueButton.click();
  await page.getByRole('radio', { name: 'Lose weight' }).click();
  await continueButton.click();
}

/** Two actions from Home: one tap and one typed value. */
export async function searchFromHome(page: Page, query: string): Promise<void> {
  await getButton(page, 'Add food').click();
  await expect(getField(page, 'Search or type a meal')).toBeFocused();
  await page.keyboard.insertText(query);
}

export function getEntryRow(page: Page, name: string): Locator {
  return getVisibleTestId(page, 'diary-entry').filter({ hasText: name });
}

export async function listServerValues(
  server: TestServer,
  table: TableName,
  scopeId: string,
): Promise<unknown[]> {
  return (await listRecords(server.context.database, server.context, table, scopeId)).map(
    ({ values }) => values,
  );
}
