import { getButton } from '../support/actions';
import { listServerValues } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';

/**
 * Runs in the page. Once a query contains `sessionStorage.interruptedSql`, the next COMMIT and
 * all later messages never reach the SQLite worker, as if the process had died.
 */
function installCommitInterceptor() {
  const { postMessage } = Worker.prototype;
  let isInterceptionEnabled = false;
  Worker.prototype.postMessage = function (message, ...rest) {
    const { source, bindParams = {} } = message.data;
    isInterceptionEnabled ||= [source, ...Object.values(bindParams)]
      .join()
      .includes(sessionStorage.interruptedSql ?? '\0');
    window.isInterrupted ||= isInterceptionEnabled && source === 'COMMIT';
    if (!window.isInterrupted) postMessage.call(this, message, ...rest);
  };
}

async function restartAfterInterruption(page) {
  await page.waitForFunction(() => window.isInterrupted);
  await page.evaluate(() => (sessionStorage.interruptedSql = '\0'));
  await page.reload();
}

test('closing the app during a migration or a write keeps every acknowledged record', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp({
    user,
    async preparePage(newPage) {
      await newPage.addInitScript(
        () => (sessionStorage.interruptedSql ??= 'CREATE TABLE water_logs'),
      );
      await newPage.addInitScript(installCommitInterceptor);
    },
  });
  await restartAfterInterruption(page);

  await page.route('**/sync/push', (route) => route.abort());
  await getButton(page, 'Add a glass of water').click();
  await expect(page.getByTestId('water-card')).toContainText('250 /');
  await page.evaluate(() => (sessionStorage.interruptedSql = '"ml":250'));
  await getButton(page, 'Add a glass of water').click();
  await restartAfterInterruption(page);
  await page.unrouteAll();

  await expect(page.getByTestId('water-card')).toContainText('250 /');
  await expect(getButton(page, 'Everything is synced')).toBeVisible();
  expect(await listServerValues(server, 'waterLogs', user.id)).toHaveLength(1);
});
