import { test as base, expect, type Page } from '@playwright/test';
import { createTestTimeScript, getTestTime } from '@tarelka/dev-fakes/testTime';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '@tarelka/dev-server/testServer';
import { openAppPage, type AppPageOptions } from './appPage';
import { serveWebExport } from './webExport';

/** Chromium logs these itself for refused and offline requests. */
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;
const LOCAL_URL_PATTERN = /^(data:|blob:|https?:\/\/(127\.0\.0\.1|localhost)[:/])/;

interface WorkerFixtures {
  serverOptions: TestServerOptions;
  server: TestServer;
  appUrl: string;
}

export type OpenApp = (options?: AppPageOptions) => Promise<Page>;

function collectPageFaults(page: Page, faults: string[]): void {
  page.on('pageerror', (error) => faults.push(`uncaught: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
      faults.push(`console: ${message.text()}`);
  });
  page.on('request', (request) => {
    if (!LOCAL_URL_PATTERN.test(request.url())) faults.push(`external request: ${request.url()}`);
  });
}

/** Each worker has one server. A console error or a request to an external host fails the test. */
export const test = base.extend<{ openApp: OpenApp }, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverOptions }, use) => {
      const server = await startTestServer(serverOptions);
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const webExport = await serveWebExport();
      await use(webExport.url);
      await webExport.close();
    },
    { scope: 'worker' },
  ],
  async openApp({ browser, server, appUrl }, use, testInfo) {
    const pages: Page[] = [];
    const faults: string[] = [];
    await use((options = {}) =>
      openAppPage(
        browser,
        { app: appUrl, api: server.url },
        {
          ...options,
          async preparePage(page) {
            pages.push(page);
            collectPageFaults(page, faults);
            if (!options.time) await page.addInitScript(createTestTimeScript());
            await options.preparePage?.(page);
          },
        },
      ),
    );
    for (const [index, page] of pages.entries()) {
      if (testInfo.errors.length > 0 && !page.isClosed())
        await page.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
      await page.context().close();
    }
    server.clock.setTime(getTestTime());
    expect(faults).toEqual([]);
  },
});

export { expect };
