import { getVisibleTestId } from '../support/actions';
import { expect, test } from '../support/fixtures';

/** Holds one database file until it is terminated, as the worker of a closing page does. */
const WORKER_SOURCE = `(async () => {
  const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const { value: file } = await directory.values().next();
  while (!(self.handle = await file.createSyncAccessHandle().catch(() => null)));
  postMessage('locked');
})()`;

test('the app starts once a previous page has released the database files', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await server.createUser() });
  await expect(getVisibleTestId(page, 'eaten-kcal')).toBeVisible();
  await page.goto('/metadata.json');
  const previousPage = await page.context().newPage();
  await previousPage.goto('/metadata.json');
  await previousPage.evaluate(async (source) => {
    globalThis.worker = new Worker(URL.createObjectURL(new Blob([source])));
    await new Promise((resolve) => (globalThis.worker.onmessage = resolve));
  }, WORKER_SOURCE);

  await page.goto('/');
  await page.waitForFunction(() => sessionStorage.length > 0);
  await previousPage.close();
  await expect(getVisibleTestId(page, 'eaten-kcal')).toBeVisible();
});
