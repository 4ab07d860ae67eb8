import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { Language } from '@tarelka/core/platform/common/language';
import { separateClicks } from './tapTiming';

export interface AppPageOptions {
  /** Starts signed in as this user. */
  user?: { id: string; token: string };
  path?: string;
  language?: Language;
  theme?: 'light' | 'dark';
  width?: number;
  /** Starts the device's clock at this instant; it keeps running. */
  time?: string;
  localStorage?: Record<string, string>;
  contextOptions?: BrowserContextOptions;
  /** Runs before the first navigation. */
  preparePage?(page: Page): Promise<unknown>;
}

/** Opens the app on a new simulated phone with its own storage. */
export async function openAppPage(
  browser: Pick<Browser, 'newContext'>,
  urls: { app: string; api: string },
  options: AppPageOptions,
): Promise<Page> {
  const { user, path = '/', language = 'en', theme = 'dark', width = 390 } = options;
  const storedItems = {
    'tarelka.dev.apiUrl': urls.api,
    ...(user && { 'tarelka.session': JSON.stringify({ userId: user.id, token: user.token }) }),
    ...(options.language && {
      'tarelka.preferences': JSON.stringify({ state: { language }, version: 0 }),
    }),
    ...options.localStorage,
  };
  const context = await browser.newContext({
    baseURL: urls.app,
    viewport: { width, height: width < 390 ? 640 : 844 },
    locale: language === 'ru' ? 'ru-RU' : 'en-US',
    colorScheme: theme,
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: urls.app,
          localStorage: Object.entries(storedItems).map(([name, value]) => ({ name, value })),
        },
      ],
    },
    ...options.contextOptions,
  });
  const page = await context.newPage();
  if (options.time) await page.clock.install({ time: options.time });
  await separateClicks(page);
  await options.preparePage?.(page);
  await page.goto(path);
  return page;
}
