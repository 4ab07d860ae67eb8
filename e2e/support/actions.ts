import type { Locator, Page } from '@playwright/test';

/** Screens under the current one stay mounted, so text and test id locators must skip them. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function getVisibleTestId(page: Page, testId: string): Locator {
  return page
    .locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`)
    .filter({ visible: true });
}

export function getButton(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByTestId('tab-bar').getByRole('tab', { name }).click();
}

/** Returns the number of taps and typed values that `operation` sends to `page`. */
export async function countActions(page: Page, operation: () => Promise<unknown>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { count: 0 };
    for (const type of ['pointerdown', 'input'])
      document.addEventListener(type, () => state.count++, true);
    return state;
  });
  await operation();
  return counter.evaluate(({ count }) => count);
}
