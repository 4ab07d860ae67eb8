import type { Locator, Page } from '@playwright/test';
import type { TestServer } from '@tarelka/dev-server/testServer';
import { getButton, getField, getVisibleTestId } from '../support/actions';
import type { OpenApp } from '../support/fixtures';

export function getItem(page: Page, testId: string, text: string): Locator {
  return getVisibleTestId(page, testId).filter({ hasText: text });
}

export function getDialogButton(page: Page, name: string): Locator {
  return getButton(page.getByRole('dialog'), name);
}

/** Opens the admin view that the server serves and signs in by email code as a new account. */
export async function openAdminView(
  openApp: OpenApp,
  server: TestServer,
  role = 'moderator',
): Promise<Page> {
  const { email } = await server.createUser({ name: 'Maria', role });
  const page = await openApp({ path: `${server.url}/admin`, width: 1100 });
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').waitFor();
  await getField(page, 'Code').fill(server.inbox.getLatestCode(email));
  await getButton(page, 'Sign in').click();
  return page;
}
