import type { Page } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS } from '@tarelka/core/platform/common/tapGuard';

/** Tests click faster than a person. This dates their clicks apart, except the second of a `dblclick`. */
export async function separateClicks(page: Page): Promise<void> {
  await page.addInitScript((intervalMs) => {
    let offsetMs = 0;
    window.addEventListener(
      'click',
      (event) => {
        if (event.detail < 2) offsetMs += intervalMs;
        Object.defineProperty(event, 'timeStamp', { value: offsetMs });
      },
      { capture: true },
    );
  }, DOUBLE_TAP_INTERVAL_MS);
}
