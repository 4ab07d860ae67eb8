import { startServerProcess } from '@tarelka/dev-server/serverProcess';
import { getButton } from './support/actions';
import { openAppPage } from './support/appPage';
import { getLaunchOptions } from './support/browser';
import { answerOnboarding, searchFromHome, signIn } from './support/diaryActions';
import { expect, test } from './support/fixtures';
import { serveWebExport } from './support/webExport';

test('the production app signs in, logs a food and syncs with the production server', async ({
  playwright,
  server,
}) => {
  const [serverProcess, webExport] = await Promise.all([
    startServerProcess(server.environment, 'bundle'),
    serveWebExport('apps/mobile'),
  ]);
  // The export has the default server address; Chromium sends it to this test's process.
  const browser = await playwright.chromium.launch(
    getLaunchOptions([
      `--host-resolver-rules=MAP localhost:4000 ${new URL(serverProcess.url).host}`,
    ]),
  );
  try {
    const page = await openAppPage(browser, { app: webExport.url, api: '' }, {});
    await signIn(page, server.inbox, 'production@tarelka.test');
    await answerOnboarding(page, 'Female');
    await getButton(page, 'Start tracking').click();
    await searchFromHome(page, '2 bananas');
    await getButton(page, /^Add 1 item/).click();
    await expect(page.getByTestId('eaten-kcal')).toHaveText('210');

    // The status reloads after the ring, so it can still show the state before the write.
    const listSyncedEntries = async () => {
      const { rows } = await server.context.database.$client.query(
        `select food_id from diary_entries join users on users.id = scope_id where email = 'production@tarelka.test'`,
      );
      return rows;
    };
    await expect.poll(listSyncedEntries).toEqual([{ food_id: 'banana' }]);
    await expect(getButton(page, 'Everything is synced')).toBeVisible();
  } finally {
    await browser.close();
    await Promise.all([serverProcess.stop(), webExport.close()]);
  }
});
