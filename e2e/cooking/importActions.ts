import type { Page } from '@playwright/test';
import { startLoopbackSite, type LoopbackSite } from '@tarelka/dev-server/loopbackSite';
import type { TestServer } from '@tarelka/dev-server/testServer';
import { getButton } from '../support/actions';

/** Runs `runFlow` while the server's link fetcher allowlists a new loopback site. */
export async function runWithSite(
  server: TestServer,
  runFlow: (site: LoopbackSite) => Promise<void>,
): Promise<void> {
  const site = await startLoopbackSite();
  const { fetchLink } = server.context;
  server.context.fetchLink = site.fetchLink;
  try {
    await runFlow(site);
  } finally {
    server.context.fetchLink = fetchLink;
    site.close();
  }
}

export function selectSegment(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  mimeType: string,
  buffer: Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await fileChooser
  ).setFiles({ name: `recipe.${mimeType.split('/')[1]}`, mimeType, buffer });
}
