import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { Language } from '@tarelka/core/platform/common/language';
import type { TestServer } from '@tarelka/dev-server/testServer';
import { getVisibleTestId } from './actions';
import { expect, test, type OpenApp } from './fixtures';
import { findLayoutFaults, scaleText } from './pageInspection';
import { createTranslator, type Translator } from './translator';

const SCREENSHOT_DIRECTORY = '.data/screenshots';

const VARIANTS = [
  { language: 'en', theme: 'dark', width: 390, textScale: 1 },
  { language: 'ru', theme: 'light', width: 320, textScale: 1 },
  { language: 'en', theme: 'light', width: 320, textScale: 1 },
  { language: 'ru', theme: 'dark', width: 390, textScale: 1.3 },
] as const;

interface ScreenTour {
  server: TestServer;
  /** Opens the app in the variant's language, theme and width. */
  openApp: OpenApp;
  language: Language;
  /** Translates a `namespace:key` into the variant's language. */
  t: Translator;
  /** Saves a screenshot and checks accessibility, touch targets, clipping and translations. */
  auditScreen(page: Page, name: string): Promise<void>;
}

async function listAccessibilityFaults(page: Page): Promise<string[]> {
  // Scroll views are scrolled by touch and by screen reader gestures, not by keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[aria-hidden="true"]')
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}

/** Defines one test per variant that walks through the screens of `subject`. */
export function defineScreenTour(
  subject: string,
  runTour: (tour: ScreenTour) => Promise<void>,
): void {
  for (const { textScale, ...variant } of VARIANTS) {
    const variantName = `${variant.language}-${variant.theme}-${variant.width}`;
    test(`${subject} screens in ${variantName}`, ({ server, openApp }) =>
      runTour({
        server,
        language: variant.language,
        t: createTranslator(variant.language),
        openApp: (options) => openApp({ ...variant, ...options }),
        async auditScreen(page, name) {
          await expect(page.getByRole('heading').first()).toBeVisible();
          await expect(getVisibleTestId(page, 'skeleton')).toHaveCount(0);
          if (textScale !== 1) await page.evaluate(scaleText, textScale);
          const accessibilityFaults = await listAccessibilityFaults(page);
          await page.screenshot({
            path: `${SCREENSHOT_DIRECTORY}/${subject}/${name}.${variantName}.png`,
          });
          expect
            .soft([...accessibilityFaults, ...(await page.evaluate(findLayoutFaults))], name)
            .toEqual([]);
        },
      }));
  }
}
